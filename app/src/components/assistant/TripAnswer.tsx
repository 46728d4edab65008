import { useTranslation } from 'react-i18next'

import { isRequestAtFault } from '@/api/failures'
import { Says } from '@/components/assistant/Says'
import { Button } from '@/components/kit/Button'
import { Failure } from '@/components/kit/Failure'
import { Skeleton } from '@/components/kit/Skeleton'
import { OptionCards } from '@/components/plan/OptionCards'
import { PlanNotes } from '@/components/plan/PlanNotes'
import { PlanNotices } from '@/components/plan/PlanNotices'
import { LiveScope } from '@/components/transit/LiveScope'
import { usePlan } from '@/hooks/plan/usePlan'
import { useDistanceText } from '@/hooks/useDistanceText'
import { useNow } from '@/hooks/useNow'
import { replan } from '@/navigation/plan'
import { comparisonText } from '@/utils/assistant/comparisonText'
import type { Journey } from '@/utils/plan/journey'
import { shownOptions } from '@/utils/plan/options'

export const TripAnswer = ({ journey, onAnyMode }: { journey: Journey; onAnyMode: () => void }) => {
  const { t } = useTranslation(['assistant', 'plan'])
  const plan = usePlan(journey)
  const { options, query } = plan
  const distanceText = useDistanceText()
  const nowMs = useNow()
  const { data: reply, error } = query
  const openInPlan = (
    <Button
      label={t('openInPlan')}
      onPress={() => replan(journey)}
      variant="soft"
    />
  )

  if (reply && options.length > 0) {
    return (
      <LiveScope query={query}>
        <Says>{comparisonText(reply, journey, { distanceText, nowMs })}</Says>
        <PlanNotices
          journey={journey}
          plan={plan}
        />
        <OptionCards
          journey={journey}
          plan={plan}
        />
        {openInPlan}
      </LiveScope>
    )
  }

  const notes = reply && (
    <PlanNotes
      journey={journey}
      reply={reply}
    />
  )
  if (reply && shownOptions(reply, { ...journey, modeFilter: 'both' }, nowMs).length > 0) {
    return (
      <>
        <Says>{`${t(`plan:problems.${journey.modeFilter === 'train' ? 'noTrain' : 'noBus'}`)}.`}</Says>
        {notes}
        <Button
          label={t('plan:problems.allModes')}
          onPress={onAnyMode}
          variant="soft"
        />
      </>
    )
  }

  const reason = reply?.emptyReason
  const nothing =
    reason && reason !== 'other_modes_only' ? `${t(`plan:problems.${reason}`)}.` : null
  const refusal = isRequestAtFault(error) ? error.message : nothing
  if (refusal) {
    return (
      <>
        <Says>{refusal}</Says>
        {notes}
        {openInPlan}
      </>
    )
  }
  return error ? (
    <Failure
      error={error}
      onRetry={query.refetch}
    />
  ) : (
    <Skeleton
      height={124}
      rows={2}
    />
  )
}
