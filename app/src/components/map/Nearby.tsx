import type { LatLon } from '@halfpast/contract/geo'
import { CITY_CENTRE } from '@halfpast/contract/region'

import { Carousel, type CarouselCard } from '@/components/map/Carousel'
import { NearbyBoard } from '@/components/map/NearbyBoard'
import { NoStops } from '@/components/map/NoStops'
import { useCommuteCards } from '@/components/saved/useCommuteCards'
import { useStopsAround } from '@/hooks/map/useStopsAround'
import type { Sighting } from '@/utils/facing'

interface Props {
  /** Null until the map has opened. */
  center: LatLon | null
  rider: LatLon | null
  sighting: Sighting | null
}

export const Nearby = ({ center, rider, sighting }: Props) => {
  const { data, error, refetch } = useStopsAround(center ?? CITY_CENTRE, center !== null)
  const stops = center ? data : undefined
  const commuteCards = useCommuteCards(sighting)

  const stopCards: CarouselCard[] = stops?.[0]
    ? stops.map((stop) => ({
        key: stop.id,
        render: (inView) => (
          <NearbyBoard
            inView={inView}
            rider={rider}
            stop={stop}
          />
        ),
      }))
    : [
        {
          key: 'noStops',
          render: () => (
            <NoStops
              error={error}
              isEmpty={stops !== undefined}
              onRetry={refetch}
            />
          ),
        },
      ]

  return <Carousel cards={[...commuteCards, ...stopCards]} />
}
