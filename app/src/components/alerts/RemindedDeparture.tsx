import { useQuery } from '@tanstack/react-query'

import { scheduleQuery } from '@/api/schedule'
import { KeptDeparture } from '@/components/alerts/KeptDeparture'
import { Card } from '@/components/kit/Card'
import { useAlerts } from '@/stores/alerts'
import { useIssuedReminders } from '@/stores/issuedReminders'
import type { Ride } from '@/utils/alerts/ride'
import { servicesOf } from '@/utils/alerts/services'
import { type Run, runKey } from '@/utils/runs'

const RunCard = ({ ride, run }: { ride: Ride; run: Run }) => {
  const { data: schedule } = useQuery({ ...scheduleQuery(ride), enabled: false })
  const service = schedule && servicesOf(schedule).find((each) => runKey(each) === runKey(run))

  return service ? (
    <Card>
      <KeptDeparture
        ride={ride}
        schedule={schedule}
        service={service}
      />
    </Card>
  ) : null
}

/** The stop and time of a run that the rider was reminded of, while its trip cannot be loaded. */
export const RemindedDeparture = ({ from, run }: { from: string; run: Run }) => {
  const alertIds = useIssuedReminders((state) => state.issued)
    .filter((issued) => runKey(issued) === runKey(run))
    .map(({ alertId }) => alertId)
  const alert = useAlerts(({ alerts }) =>
    alerts.find(({ id, stopId }) => stopId === from && alertIds.includes(id)),
  )

  return alert ? (
    <RunCard
      ride={alert}
      run={run}
    />
  ) : null
}
