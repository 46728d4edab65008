import type { Mode } from '@halfpast/contract/network'
import type { Approach } from '@halfpast/contract/trains'
import { useState } from 'react'
import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { Text } from '@/components/kit/Text'
import { ApproachTrack } from '@/components/trains/ApproachTrack'
import { useTextScale } from '@/hooks/useTextScale'
import { layOutStrip, STRIP_MARKER } from '@/utils/trains/strip'

const LARGEST_SCALE = 1.4

/** The train among the stations around the rider's. Its card says the same in words. */
export const ApproachStrip = ({ approach, mode }: { approach: Approach; mode: Mode }) => {
  const [width, setWidth] = useState(0)
  const stations = layOutStrip(approach.stations, width, Math.min(useTextScale(), LARGEST_SCALE))

  return (
    <View
      aria-hidden
      className="gap-1 pt-3"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={{ height: STRIP_MARKER }}>
        {width > 0 && (
          <ApproachTrack
            approach={approach}
            mode={mode}
            stations={stations}
          />
        )}
      </View>
      <View className="min-h-4 flex-row">
        {stations.map(
          ({ name, nameWidth }, index) =>
            nameWidth > 0 && (
              <Text
                key={name}
                className={cn(
                  'text-center',
                  index === 0 && 'text-left',
                  index === stations.length - 1 && 'text-right',
                )}
                maxFontSizeMultiplier={LARGEST_SCALE}
                numberOfLines={2}
                size="caption"
                style={{ width: nameWidth }}
                weight={index === approach.board ? 'semibold' : 'regular'}
              >
                {name}
              </Text>
            ),
        )}
      </View>
    </View>
  )
}
