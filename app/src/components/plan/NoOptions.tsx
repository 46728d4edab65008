import type { PlanReply } from '@halfpast/contract/plan'
import { addDays, adelaideDate, adelaideInstant } from '@halfpast/contract/time'
import { MAX_WALK_METERS } from '@halfpast/contract/walk'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/kit/EmptyState'
import { Skeleton } from '@/components/kit/Skeleton'
import { useDistanceText } from '@/hooks/useDistanceText'
import { useNow } from '@/hooks/useNow'
import { chooseEnd } from '@/navigation/plan'
import { changePlan } from '@/stores/plan'
import { askedTimeMs, type Journey } from '@/utils/plan/journey'
import { arriveMs, shownOptions } from '@/utils/plan/options'
import { timeAndDay } from '@/utils/plan/wording'

const MORNING = '07:00'

/** A reply that leaves nothing to list, with a way forward. */
export const NoOptions = ({ journey, reply }: { journey: Journey; reply: PlanReply }) => {
  const { t } = useTranslation('plan')
  const distanceText = useDistanceText()
  const nowMs = useNow()
  const today = adelaideDate(nowMs)
  const { emptyReason } = reply
  const [other] = shownOptions(reply, { ...journey, modeFilter: 'both' }, nowMs)

  if (other) {
    return (
      <EmptyState
        action={{
          label: t('problems.allModes'),
          onPress: () => changePlan({ modeFilter: 'both' }),
        }}
        body={t('problems.otherModes', { time: timeAndDay(arriveMs(other), today) })}
        icon="route-off"
        title={t(journey.modeFilter === 'train' ? 'problems.noTrain' : 'problems.noBus')}
      />
    )
  }
  // Every option of an old reply has left, and the next reply is on its way.
  if (emptyReason === null)
    return (
      <Skeleton
        height={124}
        rows={3}
      />
    )

  if (emptyReason === 'no_stop_near_origin' || emptyReason === 'no_stop_near_destination') {
    const end = emptyReason === 'no_stop_near_origin' ? 'origin' : 'destination'
    return (
      <EmptyState
        action={{ label: t(`ends.${end}.change`), onPress: () => chooseEnd(end) }}
        body={t('problems.noStopHint', { distance: distanceText(MAX_WALK_METERS) })}
        icon="footprints"
        title={t(`problems.${emptyReason}`)}
      />
    )
  }

  const atMs = adelaideInstant(addDays(adelaideDate(askedTimeMs(journey, nowMs)), 1), MORNING)
  return (
    <EmptyState
      action={{
        label: t('problems.tryTime', { time: timeAndDay(atMs, today) }),
        onPress: () => changePlan({ when: { atMs, kind: 'depart' } }),
      }}
      body={t('problems.no_serviceHint')}
      icon="route-off"
      title={t('problems.no_service')}
    />
  )
}
