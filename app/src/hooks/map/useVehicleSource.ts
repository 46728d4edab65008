import type { MarkersReply } from '@halfpast/contract/map'

import { useReplyTime } from '@/hooks/map/useReplyTime'
import { openTrip } from '@/navigation/transit'
import type { MapSource } from '@/platform/map'
import { vehiclesIn, vehicleSource } from '@/utils/map/vehicleSource'

/** A reply's vehicles, each of which leads to its Trip. */
export const useVehicleSource = (reply: MarkersReply | undefined): MapSource => {
  const now = useReplyTime(reply)
  return {
    ...vehicleSource(reply ? vehiclesIn(reply) : [], now),
    onPress: ({ serviceDate, tripId }) =>
      openTrip({ serviceDate: String(serviceDate), tripId: String(tripId) }),
  }
}
