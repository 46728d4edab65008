import type { DiagramReply } from '@halfpast/contract/lineStatus'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { Rail } from '@/components/line/Rail'
import { TrainMarker } from '@/components/line/TrainMarker'
import { openStop } from '@/navigation/transit'
import { runKey } from '@/utils/runs'
import { MARKER_SIZE, offsetOf, spaceOut, type DiagramScale } from '@/utils/trains/diagram'

interface Props {
  diagram: DiagramReply
  scale: DiagramScale
  /** The rider's own stations, which stand out. */
  ownIds: string[]
}

export const Diagram = ({ diagram, ownIds, scale }: Props) => (
  <View>
    <Rail
      diagram={diagram}
      scale={scale}
    />
    <Rail
      diagram={diagram}
      mirrored
      scale={scale}
    />
    {diagram.stations.map(({ id, lane, name }, row) => (
      <Touchable
        key={id}
        className="justify-center px-1"
        onPress={() => openStop(id)}
        style={{
          height: scale.rowHeight,
          marginHorizontal: offsetOf({ lane, row }, scale).x + MARKER_SIZE / 2,
        }}
      >
        <Text
          adjustsFontSizeToFit
          className="text-center"
          maxFontSizeMultiplier={scale.textScale}
          numberOfLines={2}
          size={scale.narrow || lane > 0 ? 'detail' : 'body'}
          {...(ownIds.includes(id) && { tone: 'accent', weight: 'semibold' })}
        >
          {name}
        </Text>
      </Touchable>
    ))}
    {spaceOut(diagram.trains).map((train) => (
      <TrainMarker
        key={runKey(train)}
        mode={diagram.line.mode}
        scale={scale}
        train={train}
      />
    ))}
  </View>
)
