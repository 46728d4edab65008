import type { Mode } from '@halfpast/contract/network'
import type { Approach } from '@halfpast/contract/trains'
import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { cn } from 'tailwind-variants'

import { Icon } from '@/components/kit/Icon'
import { MODE_ICONS } from '@/constants/modes'
import { useGlide } from '@/hooks/trains/useGlide'
import { useThemeColor } from '@/hooks/useThemeColor'
import { STRIP_MARKER, xAlong } from '@/utils/trains/strip'

interface Props {
  approach: Approach
  stations: { name: string; x: number }[]
  mode: Mode
}

/** Breaks in the track, in points from the middle of a stretch that leaves stations out. */
const BREAKS = [-12, -4, 4, 12]

export const ApproachTrack = ({ approach: { board, gapAfter, train }, mode, stations }: Props) => {
  const ground = useThemeColor('surface')
  const offsetOf = (at = 0) => ({ x: xAlong(stations, at), y: 0 })
  const glide = useGlide(offsetOf(train?.at), offsetOf(train?.soon))

  return (
    <View className="flex-1 justify-center">
      <View className="mr-1.5 h-[3px] overflow-hidden">
        <View className="bg-route ml-1.5 flex-1 opacity-40" />
        <Animated.View style={[StyleSheet.absoluteFill, glide]}>
          <View className="bg-route flex-1" />
        </Animated.View>
      </View>
      {gapAfter !== null &&
        BREAKS.map((offset) => (
          <View
            key={offset}
            className="bg-surface absolute -ml-0.5 h-2 w-1"
            style={{ left: xAlong(stations, gapAfter + 0.5) + offset }}
          />
        ))}
      {stations.map(({ name, x }, index) => (
        <View
          key={name}
          className={cn(
            'border-route absolute -ml-[7px] size-3.5 rounded-full border-[3px]',
            index === board ? 'bg-route' : 'bg-surface',
          )}
          style={{ left: x }}
        />
      ))}
      {train && (
        <Animated.View style={[{ left: -STRIP_MARKER / 2, position: 'absolute' }, glide]}>
          <View
            className="bg-route items-center justify-center rounded-[10px]"
            style={{ height: STRIP_MARKER, width: STRIP_MARKER }}
            testID="next-train"
          >
            <Icon
              color={ground}
              name={MODE_ICONS[mode]}
              size={18}
            />
          </View>
        </Animated.View>
      )}
    </View>
  )
}
