import type { CarouselCard } from '@/components/map/Carousel'
import { CommuteCard } from '@/components/saved/CommuteCard'
import { CommutePair } from '@/components/saved/CommutePair'
import { useCommutes } from '@/hooks/saved/useCommutes'
import { turnCommute } from '@/stores/savedRoutes'
import { pairKey } from '@/stores/stationPairs'
import type { Sighting } from '@/utils/facing'

/** The cards that come before the nearby stops on the map. */
export const useCommuteCards = (sighting: Sighting | null) =>
  useCommutes(sighting).map((commute): CarouselCard =>
    'route' in commute
      ? {
          key: commute.route.id,
          render: (inView) => (
            <CommuteCard
              inView={inView}
              onTurn={() => turnCommute(commute.route)}
              route={commute.shown}
            />
          ),
        }
      : {
          key: pairKey(commute),
          render: (inView) => (
            <CommutePair
              inView={inView}
              pair={commute}
            />
          ),
        },
  )
