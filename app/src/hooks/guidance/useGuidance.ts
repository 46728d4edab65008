import { isRide } from '@halfpast/contract/plan'
import { MINUTE_MS } from '@halfpast/contract/time'

import { tripQuery } from '@/api/trip'
import { useProgress } from '@/hooks/guidance/useProgress'
import { useStopNotices } from '@/hooks/guidance/useStopNotices'
import { useVoice } from '@/hooks/guidance/useVoice'
import { useLiveTimes } from '@/hooks/plan/useLiveTimes'
import { useLiveQuery } from '@/hooks/useLiveQuery'
import type { GuidedJourney } from '@/stores/guidance'
import { usePreferences } from '@/stores/preferences'
import { journeyCue, warningOf } from '@/utils/guidance/journeyCue'
import { outlookOf } from '@/utils/guidance/outlook'
import { stageOf } from '@/utils/guidance/progress'
import { stopNoticesOf } from '@/utils/guidance/stopNotices'

export const useGuidance = ({ destination, itinerary }: GuidedJourney) => {
  const units = usePreferences((preferences) => preferences.units)
  const { data: times, outdated } = useLiveTimes([itinerary]).query
  const following = useProgress(itinerary, times)
  const { progress } = following
  const outlook = outlookOf(itinerary, progress, times)
  const ride = outlook.legs.find(isRide)
  // Only for where its stops are, and which are skipped.
  const { data: trip } = useLiveQuery({
    ...tripQuery(ride?.tripId, ride?.serviceDate),
    refetchInterval: MINUTE_MS,
  })
  const cue = journeyCue(progress, outlook, { destination: destination.name, trip, units })
  const warning = warningOf(progress, outlook)

  useStopNotices(stopNoticesOf(outlook))
  useVoice([
    ...cue.speech.map(({ id, text }) => ({
      id: `${progress.legIndex} ${progress.reroutes} ${id}`,
      text,
    })),
    ...(warning ? [warning] : []),
  ])

  return {
    ...following,
    catching: outlook.catching,
    cue,
    hasRideAhead: ride !== undefined,
    live: { data: ride && times, outdated: outdated || !times },
    stage: stageOf(progress),
    trouble: outlook.trouble && warning?.text,
  }
}

export type Guidance = ReturnType<typeof useGuidance>
