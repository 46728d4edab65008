import type { ListedStation } from '@halfpast/contract/trains'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/kit/ListRow'
import { Loaded } from '@/components/kit/Loaded'
import { Skeleton } from '@/components/kit/Skeleton'
import { NearestDepartures } from '@/components/trains/NearestDepartures'
import { SolidPanel } from '@/components/trains/SolidPanel'
import { LiveScope } from '@/components/transit/LiveScope'
import { useBoard } from '@/hooks/stop/useBoard'
import { useDistanceText } from '@/hooks/useDistanceText'
import { openStop } from '@/navigation/transit'
import { lineColorOf } from '@/utils/trains/lineColor'

const ROWS = 3

export const NearestStation = ({ meters, station }: { meters: number; station: ListedStation }) => {
  const { t } = useTranslation('trains')
  const query = useBoard(station.id)
  const distanceText = useDistanceText()
  const color = lineColorOf(station.lineIds.length === 1 ? station.lineIds : [])

  return (
    <LiveScope query={query}>
      <View className="bg-surface overflow-hidden rounded-2xl">
        <SolidPanel
          className="z-10 py-0.5"
          color={color}
        >
          <ListRow
            detail={t('nearest.label', { distance: distanceText(meters) })}
            onPress={() => openStop(station.id)}
            title={station.name}
          />
        </SolidPanel>
        <View className="-mt-px px-4">
          <Loaded
            query={query}
            skeleton={
              <View className="pb-3.5">
                <Skeleton
                  height={48}
                  rows={ROWS}
                />
              </View>
            }
          >
            {(board) => (
              <NearestDepartures
                board={board}
                rows={ROWS}
              />
            )}
          </Loaded>
        </View>
      </View>
    </LiveScope>
  )
}
