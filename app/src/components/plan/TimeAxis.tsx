import { clockTime } from '@halfpast/contract/time'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { TICK_LABEL_WIDTH } from '@/hooks/plan/useAxis'
import { useTextScale } from '@/hooks/useTextScale'
import type { Axis } from '@/utils/plan/axis'

const LINE_HEIGHT = 16
/** A label at either end may reach this far into the gutter. */
const OVERHANG = 16

export const TimeAxis = ({ axis }: { axis: Axis }) => {
  const fontScale = useTextScale()
  const width = TICK_LABEL_WIDTH * fontScale
  const inset = width / 2 - OVERHANG
  return (
    <View
      aria-hidden
      style={{ height: LINE_HEIGHT * fontScale }}
    >
      {axis.ticks.map(({ atMs, x }, index) => (
        <Text
          key={index}
          className="absolute text-center"
          size="caption"
          style={{ left: Math.min(Math.max(x, inset), axis.width - inset) - width / 2, width }}
          tone="faint"
        >
          {clockTime(atMs)}
        </Text>
      ))}
    </View>
  )
}
