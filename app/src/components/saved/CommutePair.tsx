import { View } from 'react-native'

import { failureTitle } from '@/api/failures'
import { betweenQuery } from '@/api/trains'
import { Text } from '@/components/kit/Text'
import { PairLead } from '@/components/trains/PairLead'
import { Freshness } from '@/components/transit/Freshness'
import { LiveScope } from '@/components/transit/LiveScope'
import { useLiveQuery } from '@/hooks/useLiveQuery'
import type { StationPair } from '@/stores/stationPairs'

/** A station pair on the map. */
export const CommutePair = ({ inView, pair }: { inView: boolean; pair: StationPair }) => {
  const query = useLiveQuery({ ...betweenQuery(pair.from.id, pair.to.id), enabled: inView })
  const { data, error } = query

  return (
    <LiveScope query={query}>
      <View className="bg-raised rounded-2xl shadow-md">
        <PairLead
          className="rounded-2xl"
          pair={pair}
          query={query}
        />
        {error && (
          <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-2">
            <Text
              size="detail"
              tone="faint"
            >
              {failureTitle(error)}
            </Text>
            {data && <Freshness />}
          </View>
        )}
      </View>
    </LiveScope>
  )
}
