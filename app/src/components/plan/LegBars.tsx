import type { Itinerary } from '@halfpast/contract/plan'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { MODE_ICONS } from '@/constants/modes'
import { useRouteTones } from '@/hooks/useRouteTones'
import { useThemeColor } from '@/hooks/useThemeColor'
import { CUT_WIDTH, type Axis } from '@/utils/plan/axis'
import { barsOf, type RideBar } from '@/utils/plan/bars'

const HEIGHT = 32
const CAPTION_HEIGHT = 13
const DOT = 3

const Ride = ({ left, route, showsIcon, showsName, width }: RideBar) => {
  const { fill, onFill } = useRouteTones(route.color)
  return (
    <View
      className="absolute top-1 h-6 flex-row items-center justify-center gap-1 overflow-hidden rounded-md"
      style={{ backgroundColor: fill, left, width }}
    >
      {showsIcon && (
        <Icon
          color={onFill}
          name={MODE_ICONS[route.mode]}
          size={13}
        />
      )}
      {showsName && (
        <Text
          allowFontScaling={false}
          size="caption"
          style={{ color: onFill }}
          weight="semibold"
        >
          {route.name}
        </Text>
      )}
    </View>
  )
}

/** An option's legs on the shared axis: rides solid, walks dotted, and waits left blank. */
export const LegBars = ({ axis, option }: { axis: Axis; option: Itinerary }) => {
  const { captions, rides, walks } = barsOf(option, axis)
  const rules = axis.ticks.map(({ x }) => `M${x} 0v${HEIGHT}`)
  const cuts = axis.spans.slice(1).map(({ x }) => `M${x - CUT_WIDTH / 2} 10l-4 12m8 -12l-4 12`)
  const dots = walks
    .filter(({ width }) => width > 2 * DOT)
    .map(({ left, width }) => `M${left + DOT} ${HEIGHT / 2}h${width - 2 * DOT}`)

  return (
    <View
      aria-hidden
      style={{ height: HEIGHT + (captions.length > 0 ? CAPTION_HEIGHT : 0) }}
    >
      <Svg
        height={HEIGHT}
        width={axis.width}
      >
        <Path
          d={[...rules, ...cuts].join('')}
          stroke={useThemeColor('line')}
        />
        <Path
          d={dots.join('')}
          stroke={useThemeColor('faint')}
          strokeDasharray={[0.01, 2 * DOT]}
          strokeLinecap="round"
          strokeWidth={DOT}
        />
      </Svg>
      {rides.map((ride, index) => (
        <Ride
          key={index}
          {...ride}
        />
      ))}
      {captions.map(({ name, ...extent }, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          className="absolute bottom-0 text-center"
          size="caption"
          style={extent}
          weight="semibold"
        >
          {name}
        </Text>
      ))}
    </View>
  )
}
