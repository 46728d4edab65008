import type { RouteBadge } from '@halfpast/contract/network'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { MODE_ICONS } from '@/constants/modes'
import { useRouteTones } from '@/hooks/useRouteTones'
import { useThemeColor } from '@/hooks/useThemeColor'
import { CUT_WIDTH, type Axis } from '@/utils/plan/axis'
import type { Bar } from '@/utils/plan/bars'

const HEIGHT = 34
const DOT = 3

const RideBar = ({ bar, route }: { bar: Bar; route: RouteBadge }) => {
  const { fill, onFill } = useRouteTones(route.color)
  return (
    <View
      className="absolute inset-y-1 flex-row items-center justify-center gap-1 overflow-hidden rounded-lg"
      style={{ backgroundColor: fill, left: bar.left, width: bar.width }}
    >
      {bar.showsIcon && (
        <Icon
          color={onFill}
          name={MODE_ICONS[route.mode]}
          size={13}
        />
      )}
      {bar.showsName && (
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
export const LegBars = ({ axis, bars }: { axis: Axis; bars: Bar[] }) => {
  const rules = axis.ticks.map(({ x }) => `M${x} 0v${HEIGHT}`)
  const cuts = axis.spans.slice(1).map(({ x }) => `M${x - CUT_WIDTH / 2} 11l-4 12m8 -12l-4 12`)
  const walks = bars
    .filter(({ leg, width }) => leg.kind === 'walk' && width > 2 * DOT)
    .map(({ left, width }) => `M${left + DOT} ${HEIGHT / 2}h${width - 2 * DOT}`)

  return (
    <View
      aria-hidden
      style={{ height: HEIGHT }}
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
          d={walks.join('')}
          stroke={useThemeColor('faint')}
          strokeDasharray={[0.01, 2 * DOT]}
          strokeLinecap="round"
          strokeWidth={DOT}
        />
      </Svg>
      {bars.map(
        (bar, index) =>
          bar.leg.kind !== 'walk' && (
            <RideBar
              key={index}
              bar={bar}
              route={bar.leg.route}
            />
          ),
      )}
    </View>
  )
}
