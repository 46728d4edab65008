import type { PlanReply } from '@halfpast/contract/plan'
import { adelaideDate } from '@halfpast/contract/time'
import { MAX_WALK_METERS } from '@halfpast/contract/walk'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/kit/EmptyState'
import { useDistanceText } from '@/hooks/useDistanceText'
import { useNow } from '@/hooks/useNow'
import { chooseEnd } from '@/navigation/plan'
import { changePlan } from '@/stores/plan'
import { isArriveBy, type Journey } from '@/utils/plan/journey'
import { shownNotes } from '@/utils/plan/notes'
import { bestTimeMs, shownOptions } from '@/utils/plan/options'
import { timeAndDay } from '@/utils/plan/wording'

/** A reply that leaves nothing to list, with a way forward. */
export const NoOptions = ({ journey, reply }: { journey: Journey; reply: PlanReply }) => {
  const { t } = useTranslation('plan')
  const distanceText = useDistanceText()
  const nowMs = useNow()
  const { emptyReason } = reply
  const otherMs = bestTimeMs(
    shownOptions(reply, { ...journey, modeFilter: 'both', priority: 'fastest' }, nowMs),
    journey,
  )

  if (otherMs !== null) {
    return (
      <EmptyState
        action={{
          label: t('problems.allModes'),
          onPress: () => changePlan({ modeFilter: 'both' }),
        }}
        body={t(isArriveBy(journey) ? 'problems.otherModesLeave' : 'problems.otherModesArrive', {
          time: timeAndDay(otherMs, adelaideDate(nowMs)),
        })}
        icon="route-off"
        title={t(journey.modeFilter === 'train' ? 'problems.noTrain' : 'problems.noBus')}
      />
    )
  }

  const hasNearMiss = shownNotes(reply, journey, nowMs).some(({ kind }) => kind !== 'cancelled')
  const end = emptyReason === 'no_stop_near_origin' ? 'origin' : 'destination'
  const changeEnd = { label: t(`ends.${end}.change`), onPress: () => chooseEnd(end) }
  return emptyReason === 'no_stop_near_origin' || emptyReason === 'no_stop_near_destination' ? (
    <EmptyState
      action={changeEnd}
      body={t('problems.noStopHint', { distance: distanceText(MAX_WALK_METERS) })}
      icon="footprints"
      title={t(`problems.${emptyReason}`)}
    />
  ) : (
    <EmptyState
      action={hasNearMiss ? undefined : changeEnd}
      body={t('problems.no_serviceHint')}
      icon="route-off"
      title={t('problems.no_service')}
    />
  )
}
