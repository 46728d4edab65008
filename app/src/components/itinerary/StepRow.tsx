import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Line } from 'react-native-svg'

import { Text } from '@/components/kit/Text'
import { useTextScale } from '@/hooks/useTextScale'
import { useThemeColor } from '@/hooks/useThemeColor'

/** A stretch of the line down the steps: a ride's colour, or dots for walking and waiting. */
export type Track = { color: string } | 'dotted'

interface Props {
  time?: ReactNode
  /** Draws a ring in this colour, level with the first line of text. */
  ring?: string
  above?: Track
  below?: Track
  children: ReactNode
}

/** Drawn unseen in every row, it makes the time column as wide as a time at any text size. */
const WIDEST_TIME = '00:00'
const HALF_LINE = 10
/** Above a row with a ring, which starts a new step. */
const GAP = 8

const Stretch = ({ track }: { track: Track }) => {
  const faint = useThemeColor('faint')
  return track === 'dotted' ? (
    <View className="absolute inset-0">
      <Svg
        height="100%"
        width="100%"
      >
        <Line
          stroke={faint}
          strokeDasharray={[0.01, 7]}
          strokeLinecap="round"
          strokeWidth={3}
          x1="50%"
          x2="50%"
          y1={3}
          y2="100%"
        />
      </Svg>
    </View>
  ) : (
    <View
      className="w-1.5 flex-1 self-center"
      style={{ backgroundColor: track.color }}
    />
  )
}

/** A row of the step list: its time, its piece of the line, and what it says. */
export const StepRow = ({ above, below, children, ring, time }: Props) => {
  const fontScale = useTextScale()
  const ringY = GAP + HALF_LINE * fontScale
  const gap = { paddingTop: ring ? GAP : 0 }
  return (
    <View className="flex-row gap-2">
      <View
        className="items-end"
        style={gap}
      >
        <Text
          aria-hidden
          className="h-0 overflow-hidden tabular-nums opacity-0"
          size="detail"
          weight="semibold"
        >
          {WIDEST_TIME}
        </Text>
        {time}
      </View>
      <View
        aria-hidden
        className="w-4"
      >
        {ring ? <View style={{ height: ringY }}>{above && <Stretch track={above} />}</View> : null}
        <View className="flex-1">{below && <Stretch track={below} />}</View>
        {ring ? (
          <View
            className="bg-canvas absolute -mt-2 size-4 rounded-full border-[3px]"
            style={{ borderColor: ring, top: ringY }}
          />
        ) : null}
      </View>
      <View
        className="flex-1"
        style={gap}
      >
        {children}
      </View>
    </View>
  )
}
