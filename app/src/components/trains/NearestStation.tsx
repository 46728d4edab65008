import type { ListedStation } from '@halfpast/contract/trains'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/kit/Card'
import { ListRow } from '@/components/kit/ListRow'
import { Loaded } from '@/components/kit/Loaded'
import { Skeleton } from '@/components/kit/Skeleton'
import { DepartureList } from '@/components/stop/DepartureList'
import { PairNotice } from '@/components/trains/PairNotice'
import { useBoard } from '@/hooks/stop/useBoard'
import { useLineTint } from '@/hooks/trains/useLineTint'
import { useDistanceText } from '@/hooks/useDistanceText'
import { openStop } from '@/utils/links'

const ROWS = 3

export const NearestStation = ({ meters, station }: { meters: number; station: ListedStation }) => {
  const { t } = useTranslation(['trains', 'stop'])
  const query = useBoard(station.id)
  const distanceText = useDistanceText()
  const tint = useLineTint(station.lineIds.length === 1 ? station.lineIds : [])

  return (
    <Card
      className="py-0.5"
      style={tint}
    >
      <ListRow
        detail={t('nearest.label', { distance: distanceText(meters) })}
        onPress={() => openStop(station.id)}
        title={station.name}
      />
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
        {({ departures }) =>
          departures.length > 0 ? (
            <DepartureList
              departures={departures.slice(0, ROWS)}
              outdated={query.outdated}
            />
          ) : (
            <PairNotice
              icon="moon"
              text={t('stop:empty')}
            />
          )
        }
      </Loaded>
    </Card>
  )
}
