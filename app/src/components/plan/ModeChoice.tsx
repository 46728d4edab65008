import { modeFilterSchema, type ModeFilter, type PlanReply } from '@halfpast/contract/plan'
import { adelaideDate } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'

import { Segmented } from '@/components/kit/Segmented'
import { useNow } from '@/hooks/useNow'
import { changePlan } from '@/stores/plan'
import { askedTimeMs, isArriveBy, type Journey } from '@/utils/plan/journey'
import { bestTimeMs, shownOptions } from '@/utils/plan/options'
import { timeAndDay } from '@/utils/plan/wording'

/** Holds the second line's place, so that nothing moves when the reply comes. */
const PENDING = '…'

/** Each mode shows its best time before it is tapped. */
export const ModeChoice = ({
  journey,
  reply,
}: {
  journey: Journey
  reply: PlanReply | undefined
}) => {
  const { t } = useTranslation('plan')
  const nowMs = useNow()

  const bestUnder = (modeFilter: ModeFilter) => {
    if (!reply) return PENDING
    const atMs = bestTimeMs(
      shownOptions(reply, { ...journey, modeFilter, priority: 'fastest' }, nowMs),
      journey,
    )
    if (atMs === null) return t('modes.none')
    const askedDate = adelaideDate(askedTimeMs(journey, nowMs))
    const time = timeAndDay(atMs, askedDate)
    // A segment has room for the verb or for the day.
    if (adelaideDate(atMs) !== askedDate) return time
    return t(isArriveBy(journey) ? 'modes.leave' : 'modes.arrive', { time })
  }

  return (
    <Segmented
      label={t('modes.label')}
      onChange={(modeFilter) => changePlan({ modeFilter })}
      options={modeFilterSchema.options.map((value) => ({
        detail: bestUnder(value),
        label: t(`modes.${value}`),
        value,
      }))}
      value={journey.modeFilter}
    />
  )
}
