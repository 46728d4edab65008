import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import type { Stop } from '@halfpast/contract/network'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { NearbyDepartures } from '@/components/map/NearbyDepartures'
import { Freshness } from '@/components/transit/Freshness'
import { useBoard } from '@/hooks/stop/useBoard'
import { useDistanceText } from '@/hooks/useDistanceText'
import { openStop } from '@/utils/links'

interface Props {
  stop: Stop
  rider: LatLon | null
  /** Only the card in view and its neighbours poll. */
  polling: boolean
  rows: number
  width: number
}

export const NearbyBoard = ({ polling, rider, rows, stop, width }: Props) => {
  const { t } = useTranslation()
  const board = useBoard(stop.id, polling)
  const distance = useDistanceText()
  const alert = board.data?.alerts.find(({ active }) => active)
  const notice =
    alert?.header ?? (board.data?.liveAvailable === false ? t('liveUnavailable') : null)

  return (
    <View
      className="border-line bg-raised rounded-2xl border px-3.5 pb-1 shadow-md"
      style={{ width }}
    >
      <Touchable
        className="flex-row items-center gap-2 py-2.5"
        onPress={() => openStop(stop.id)}
      >
        <View className="flex-1">
          <Text weight="semibold">{stop.name}</Text>
          {notice !== null && (
            <Text
              numberOfLines={2}
              size="caption"
              tone="warn"
            >
              {notice}
            </Text>
          )}
        </View>
        {board.outdated && <Freshness query={board} />}
        {!board.outdated && rider && (
          <Text
            size="detail"
            tone="faint"
          >
            {distance(metersBetween(rider, stop))}
          </Text>
        )}
        <Icon
          name="chevron-right"
          size={18}
          tone="faint"
        />
      </Touchable>
      <NearbyDepartures
        board={board}
        rows={rows}
      />
    </View>
  )
}
