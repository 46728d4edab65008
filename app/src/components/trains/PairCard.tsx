import { View } from 'react-native'

import { Loaded } from '@/components/kit/Loaded'
import { Skeleton } from '@/components/kit/Skeleton'
import { PairLead } from '@/components/trains/PairLead'
import { PairRides } from '@/components/trains/PairRides'
import { Freshness } from '@/components/transit/Freshness'
import { LiveScope } from '@/components/transit/LiveScope'
import { useTrainsBetween } from '@/hooks/trains/useTrainsBetween'
import type { StationPair } from '@/stores/stationPairs'

export const PairCard = ({ pair, rows }: { pair: StationPair; rows: number }) => {
  const query = useTrainsBetween(pair.from.id, pair.to.id)

  return (
    <LiveScope query={query}>
      <View className="bg-surface overflow-hidden rounded-2xl">
        <PairLead
          className="z-10"
          pair={pair}
          query={query}
        />
        <View className="-mt-px px-4">
          {query.outdated && query.error !== null && (
            <View className="items-start py-2.5">
              <Freshness />
            </View>
          )}
          <Loaded
            query={query}
            skeleton={
              <View className="py-3.5">
                <Skeleton rows={rows} />
              </View>
            }
          >
            {(reply) => (
              <PairRides
                mode={pair.from.mode}
                reply={reply}
                rows={rows}
              />
            )}
          </Loaded>
        </View>
      </View>
    </LiveScope>
  )
}
