import { Skeleton } from '@/components/kit/Skeleton'
import { FirstPair } from '@/components/trains/FirstPair'
import { PairCard } from '@/components/trains/PairCard'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useFacedPairs } from '@/hooks/trains/useFacedPairs'
import { useStoresRead } from '@/stores/persisted'
import { pairKey } from '@/stores/stationPairs'

export const Pairs = () => {
  const pairs = useFacedPairs(useRiderLocation().sighting)
  const read = useStoresRead()

  if (!read) return <Skeleton />
  if (pairs.length === 0) return <FirstPair />
  return pairs.map((pair) => (
    <PairCard
      key={pairKey(pair)}
      pair={pair}
      rows={pairs.length === 1 ? 2 : 1}
    />
  ))
}
