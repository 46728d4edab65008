import type { RouteBadge } from '@halfpast/contract/network'
import type { Itinerary } from '@halfpast/contract/plan'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { MODE_ICONS } from '@/constants/modes'
import { useRouteTones } from '@/hooks/useRouteTones'
import { useThemeColor } from '@/hooks/useThemeColor'
import { CUT_WIDTH, type Axis } from '@/utils/plan/axis'
import { barsOf, type Bar } from '@/utils/plan/bars'

const HEIGHT = 26
const DOT = 3

const Ride = ({ bar: { left, showsIcon, width }, route }: { bar: Bar; route: RouteBadge }) => {
  const { fill, onFill } = useRouteTones(route.color)
  return (
    <View
      className="absolute inset-y-0.5 flex-row items-center justify-center gap-1 overflow-hidden rounded-lg"
      style={{ backgroundColor: fill, left, width }}
    >
      {showsIcon && (
        <Icon
          color={onFill}
          name={MODE_ICONS[route.mode]}
          size={13}
        />
      )}
      <Text
        allowFontScaling={false}
        size="caption"
        style={{ color: onFill }}
        weight="semibold"
      >
        {route.name}
      </Text>
    </View>
  )
}

/** An option's legs on the shared axis: rides solid, walks dotted, and waits left blank. */
export const LegBars = ({ axis, option }: { axis: Axis; option: Itinerary }) => {
  const bars = barsOf(option, axis)
  const cuts = axis.spans.slice(1).map(({ x }) => `M${x - CUT_WIDTH / 2} 7l-4 12m8 -12l-4 12`)
  const dots = bars
    .filter(({ route, width }) => !route && width > 2 * DOT)
    .map(({ left, width }) => `M${left + DOT} ${HEIGHT / 2}h${width - 2 * DOT}`)

  return (
    <View aria-hidden>
      <Svg
        height={HEIGHT}
        width={axis.width}
      >
        <Path
          d={cuts.join('')}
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
      {bars.map(
        (bar, index) =>
          bar.route && (
            <Ride
              key={index}
              bar={bar}
              route={bar.route}
            />
          ),
      )}
    </View>
  )
}
