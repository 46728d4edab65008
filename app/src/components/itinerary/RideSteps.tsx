import type { RideLeg } from '@halfpast/contract/plan'
import type { ReactNode } from 'react'

import { PlaceStep } from '@/components/itinerary/PlaceStep'
import { RideDetails } from '@/components/itinerary/RideDetails'
import type { Track } from '@/components/itinerary/StepRow'
import { useRouteTones } from '@/hooks/useRouteTones'

interface Props {
  ride: RideLeg
  above?: Track
  below?: Track
  /** Stands beside the first stop. */
  children?: ReactNode
}

export const RideSteps = ({ above, below, children, ride }: Props) => {
  const { stroke } = useRouteTones(ride.route.color)
  const track = { color: stroke }
  const warningsAt = (stop: string) =>
    ride.warnings.filter(({ stopId }) => stopId === stop).map(({ header }) => header)

  return (
    <>
      <PlaceStep
        above={above}
        at={ride.departure}
        below={track}
        cautions={warningsAt(ride.fromStopId)}
        place={ride.from}
        ring={stroke}
      >
        {children}
      </PlaceStep>
      <RideDetails
        ride={ride}
        track={track}
      />
      <PlaceStep
        above={track}
        at={ride.arrival}
        below={below}
        cautions={warningsAt(ride.toStopId)}
        place={ride.to}
        ring={stroke}
      />
    </>
  )
}
