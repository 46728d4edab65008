import type { RideLeg, WalkLeg } from '@halfpast/contract/plan'
import { clockMinutesBetween, secFromIso } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'

import { StepRow } from '@/components/itinerary/StepRow'
import { Text } from '@/components/kit/Text'
import { Caution } from '@/components/plan/Caution'
import { useDistanceText } from '@/hooks/useDistanceText'
import { minutesOf } from '@/utils/plan/options'
import { missedArrivalText, walkDistanceText } from '@/utils/plan/wording'
import { durationText } from '@/utils/timeText'

interface Props {
  /** With its metres as they are to be shown. */
  walk?: WalkLeg
  isFirst: boolean
  /** The ride that follows, and when the rider is at its stop. */
  next?: RideLeg
  readyAt: string
  /** The end of the whole journey. */
  arriveAt: string
}

/** What a rider does before, between or after rides: walk, wait or stay aboard. */
export const FootStep = ({ arriveAt, isFirst, next, readyAt, walk }: Props) => {
  const { t } = useTranslation('plan')
  const distanceText = useDistanceText()
  const spareMin = next ? clockMinutesBetween(secFromIso(readyAt), secFromIso(next.startAt)) : 0
  const time = next?.tightChange && missedArrivalText(next.tightChange, arriveAt)

  const parts = () => {
    if (next?.stayAboard) return [t('itinerary.stayAboard', { route: next.route.name })]
    const spare =
      spareMin > 0
        ? t(walk ? 'itinerary.spare' : 'itinerary.wait', { duration: durationText(spareMin) })
        : t('itinerary.noSpare')
    if (!walk) return [t('itinerary.sameStop'), spare]
    const distance = walkDistanceText(walk.meters, walk.approximate, distanceText)
    return [
      walk.meters > 0 ? t('itinerary.walk', { distance }) : t('itinerary.shortWalk'),
      next && !isFirst ? spare : durationText(minutesOf(walk)),
      walk.hasStairs && t('itinerary.hasSteps'),
    ]
  }

  return (
    <StepRow below="dotted">
      <Text
        size="detail"
        tone="faint"
      >
        {parts().filter(Boolean).join(' · ')}
      </Text>
      {next?.tightChange && spareMin >= 0 && (
        <Caution text={time ? t('itinerary.tight', { time }) : t('itinerary.tightAndLast')} />
      )}
    </StepRow>
  )
}
