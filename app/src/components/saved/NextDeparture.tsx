import { useQuery } from '@tanstack/react-query'

import { scheduleQuery } from '@/api/schedule'
import { KeptDeparture } from '@/components/alerts/KeptDeparture'
import { SECOND_MS } from '@/constants/time'
import { useNow } from '@/hooks/useNow'
import { firstServiceFrom } from '@/utils/alerts/services'
import type { FirstRide } from '@/utils/saved/savedRoute'

/** The next service of a route's first ride, for when that is the only timetable that is kept. */
export const NextDeparture = ({ ride }: { ride: FirstRide }) => {
  const { data: schedule } = useQuery({ ...scheduleQuery(ride), enabled: false })
  const now = useNow()
  const service = schedule && firstServiceFrom(schedule, now + ride.reachSec * SECOND_MS)

  return service ? (
    <KeptDeparture
      ride={ride}
      schedule={schedule}
      service={service}
    />
  ) : null
}
