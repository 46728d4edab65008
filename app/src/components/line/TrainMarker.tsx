import type { DiagramPoint, DiagramTrain } from '@halfpast/contract/lineStatus'
import { delayMinutes } from '@halfpast/contract/status'
import type { LineBadge } from '@halfpast/contract/trains'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated from 'react-native-reanimated'
import { cn } from 'tailwind-variants'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { useGlide } from '@/hooks/trains/useGlide'
import { useOutdated } from '@/hooks/useFreshness'
import { useThemeColor } from '@/hooks/useThemeColor'
import { openTrip } from '@/navigation/transit'
import { presentStatus } from '@/utils/calls/present'
import { MARKER_SIZE, offsetOf, type DiagramScale } from '@/utils/trains/diagram'
import { whereText } from '@/utils/trains/rideText'

interface Props {
  train: DiagramTrain
  mode: LineBadge['mode']
  scale: DiagramScale
}

const TARGET_HEIGHT = 44
const LABEL_GAP = 6

export const TrainMarker = ({ mode, scale, train }: Props) => {
  const { t } = useTranslation(['trains', 'common'])
  const { at, delaySec, destination, heading, soon, status, whereabouts } = train
  const down = heading === 'down'
  const outdated = useOutdated()
  const { statusTone: tone, statusWords } = presentStatus(train, outdated)
  const backgroundColor = useThemeColor(tone)

  // On a branch, the label keeps to the far side of the main line.
  const clearance = (at.lane * scale.laneWidth) / 2

  const shiftTo = (point: DiagramPoint) => {
    const { x, y } = offsetOf(point, scale)
    return { x: (x - scale.railInset) * (down ? 1 : -1), y: y - TARGET_HEIGHT / 2 }
  }
  const glide = useGlide(shiftTo(at), shiftTo(outdated ? at : soon))
  const label = [
    t('diagram.train', { destination, vehicle: t(`common:modes.${mode}`) }),
    status === 'scheduled' && !train.lastSeenLateSec ? t('diagram.status.scheduled') : statusWords,
    whereabouts && whereText(whereabouts, mode),
  ]

  return (
    <Animated.View
      style={[
        {
          ...(down ? { left: -clearance } : { right: -clearance }),
          position: 'absolute',
          top: 0,
          width: scale.railInset + MARKER_SIZE / 2 + clearance,
        },
        glide,
      ]}
    >
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        className={cn('items-center', down ? 'flex-row-reverse' : 'flex-row')}
        onPress={() => openTrip(train)}
        style={{ gap: LABEL_GAP + clearance }}
      >
        <View
          className="items-center justify-center rounded-[10px]"
          style={{ backgroundColor, height: MARKER_SIZE, width: MARKER_SIZE }}
        >
          <Icon
            name={down ? 'chevron-down' : 'chevron-up'}
            size={18}
            tone="canvas"
          />
        </View>
        <Text
          maxFontSizeMultiplier={scale.textScale}
          numberOfLines={1}
          size="caption"
          tone={tone}
          weight="medium"
        >
          {t(`diagram.status.${status}`, { minutes: delayMinutes(delaySec) })}
        </Text>
      </Touchable>
    </Animated.View>
  )
}
