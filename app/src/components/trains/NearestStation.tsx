import { MINUTE_MS } from '@halfpast/contract/time'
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
import { useNow } from '@/hooks/useNow'
import { openStop } from '@/utils/links'
import { stillToLeave } from '@/utils/stop/board'

const ROWS = 3

export const NearestStation = ({ meters, station }: { meters: number; station: ListedStation }) => {
  const { t } = useTranslation(['trains', 'stop'])
  const query = useBoard(station.id)
  const distanceText = useDistanceText()
  const now = useNow(MINUTE_MS)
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
        {({ departures }) => {
          if (departures.length === 0)
            return (
              <PairNotice
                icon="moon"
                text={t('stop:empty')}
              />
            )
          const coming = query.outdated ? stillToLeave(departures, now) : departures
          if (coming.length === 0)
            return (
              <PairNotice
                icon="clock"
                text={t('pair.allLeft', { mode: station.mode })}
              />
            )
          return (
            <DepartureList
              departures={coming.slice(0, ROWS)}
              outdated={query.outdated}
            />
          )
        }}
      </Loaded>
    </Card>
  )
}
