import type { TripReply } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Track } from '@/components/trip/Track'
import { MODE_ICONS } from '@/constants/modes'
import { useDistanceText } from '@/hooks/useDistanceText'
import { useOutdated } from '@/hooks/useFreshness'
import { useRouteTones } from '@/hooks/useRouteTones'

interface Props {
  trip: TripReply
  nextStop: string
  above?: string
  below?: string
}

export const VehicleRow = ({
  nextStop,
  trip: { progress, route, waitingForIncoming },
  ...track
}: Props) => {
  const { t } = useTranslation('trip')
  const { fill, onFill } = useRouteTones(route.color)
  const distanceText = useDistanceText()
  const outdated = useOutdated()
  const seen = progress !== null && !outdated && !waitingForIncoming

  const where = () => {
    if (waitingForIncoming) return t('where.incoming', { mode: route.mode })
    if (!progress) return t('where.estimated')
    return progress.atStop
      ? t(progress.held ? 'where.heldAt' : 'where.at', { stop: nextStop })
      : t(progress.held ? 'where.heldDistance' : 'where.distance', {
          distance: distanceText(progress.metersToNext),
          stop: nextStop,
        })
  }

  return (
    <View className="min-h-9 flex-row items-center gap-2.5">
      <Track {...track}>
        <View
          className="bg-faint size-7 items-center justify-center rounded-[10px]"
          style={seen && { backgroundColor: fill }}
        >
          <Icon
            color={seen ? onFill : undefined}
            name={MODE_ICONS[route.mode]}
            size={17}
            tone="canvas"
          />
        </View>
      </Track>
      <Text
        className="flex-1"
        size="detail"
        tone={seen ? 'ink' : 'faint'}
        weight="semibold"
      >
        {where()}
      </Text>
    </View>
  )
}
