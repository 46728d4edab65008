import type { DiagramReply } from '@halfpast/contract/lineStatus'
import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { useRouteTones } from '@/hooks/useRouteTones'
import { useThemeColor } from '@/hooks/useThemeColor'
import { offsetOf, trackPath, type DiagramScale } from '@/utils/trains/diagram'

interface Props {
  diagram: DiagramReply
  scale: DiagramScale
  /** The right-hand rail is the left-hand one in a mirror. */
  mirrored?: boolean
}

export const Rail = ({
  diagram: { closedLinks, line, links, stations },
  mirrored,
  scale,
}: Props) => {
  const { stroke } = useRouteTones(line.color)
  const canvas = useThemeColor('canvas')
  const faint = useThemeColor('faint')
  const open = links.filter((_, link) => !closedLinks.includes(link))
  const closed = links.filter((_, link) => closedLinks.includes(link))

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0"
      style={mirrored && { transform: [{ scaleX: -1 }] }}
    >
      <Svg
        height="100%"
        width="50%"
      >
        <Path
          d={trackPath({ links: closed, stations }, scale)}
          fill="none"
          stroke={faint}
          strokeDasharray="4 4"
          strokeWidth={2}
        />
        <Path
          d={trackPath({ links: open, stations }, scale)}
          fill="none"
          stroke={stroke}
          strokeWidth={4}
        />
        {stations.map(({ id, lane }, row) => {
          const { x, y } = offsetOf({ lane, row }, scale)
          return (
            <Circle
              key={id}
              cx={x}
              cy={y}
              fill={canvas}
              r={5.5}
              stroke={open.some((link) => link.includes(row)) ? stroke : faint}
              strokeWidth={3}
            />
          )
        })}
      </Svg>
    </View>
  )
}
