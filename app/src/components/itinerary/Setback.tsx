import type { Followed } from '@halfpast/contract/follow'
import { isRide } from '@halfpast/contract/plan'
import { MINUTE_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/kit/Banner'
import { NoteRow } from '@/components/plan/NoteRow'
import { useStanding } from '@/hooks/itinerary/useStanding'
import { usePlan } from '@/hooks/plan/usePlan'
import { useToday } from '@/hooks/plan/useToday'
import { useClock } from '@/hooks/useNow'
import { openItinerary, replan } from '@/navigation/plan'
import { NOW, type Journey } from '@/utils/plan/journey'
import { nextOption } from '@/utils/plan/nextOption'
import { departMs, ridesOf } from '@/utils/plan/options'
import { briefStopName, timeAndDay } from '@/utils/plan/wording'
import { clockOf } from '@/utils/timeText'

/** A rider who is still looking this long after the vehicle left is most likely on it. */
const OFFER_LASTS_MS = 10 * MINUTE_MS

interface Props {
  journey: Journey
  option: Followed
}

const NextOffer = ({ journey, option }: Props) => {
  const { t } = useTranslation('plan')
  const today = useToday()
  const { list, options } = usePlan(journey)
  const next = nextOption(option, list)
  if (!next) return null

  return (
    <NoteRow
      icon="clock"
      onPress={() => openItinerary(journey, options, next.id, 'replace')}
      text={t('itinerary.nextTimes', {
        arrive: clockOf(next.arriveAt),
        depart: timeAndDay(departMs(next), today),
      })}
      title={t('itinerary.nextTrip')}
    />
  )
}

/** The way forward from an option that has broken, or that the rider has missed. */
export const Setback = ({ journey, option }: Props) => {
  const { t } = useTranslation('plan')
  const standing = useStanding(option)
  const isMissed = standing === 'too_late' || standing === 'left'
  const boardAt = ridesOf(option)[0]?.startAt ?? option.departAt
  const isRecent = useClock((now) => now < Date.parse(boardAt) + OFFER_LASTS_MS)
  const fromNow = { ...journey, when: NOW }

  const leg = option.broken && option.legs[option.broken.leg]
  if (option.broken && leg && isRide(leg))
    return (
      <Banner
        action={{
          label: t('itinerary.otherOptions'),
          onPress: () => replan(isMissed ? fromNow : journey),
        }}
        icon="circle-alert"
        text={t(`itinerary.problems.${option.broken.problem}`, {
          from: briefStopName(leg.from.name),
          route: leg.route.name,
          time: clockOf(leg.departure.scheduledAt),
          to: briefStopName(leg.to.name),
        })}
        tone="bad"
      />
    )
  return isMissed && isRecent ? (
    <NextOffer
      journey={fromNow}
      option={option}
    />
  ) : null
}
