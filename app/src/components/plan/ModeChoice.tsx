import { modeFilterSchema, type ModeFilter, type PlanReply } from '@halfpast/contract/plan'
import { adelaideDate, clockTime } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/kit/Chip'
import { useIsCramped } from '@/hooks/plan/useIsCramped'
import { useNow } from '@/hooks/useNow'
import { changePlan } from '@/stores/plan'
import { askedTimeMs, isArriveBy, type Journey } from '@/utils/plan/journey'
import { bestTimeMs, shownOptions } from '@/utils/plan/options'
import { otherWeekday } from '@/utils/plan/wording'

/** Holds the second line's place, so that nothing moves when the reply comes. */
const PENDING = '…'

interface Props {
  journey: Journey
  reply: PlanReply | undefined
}

/** Each mode shows its best time before it is tapped. */
export const ModeChoice = ({ journey, reply }: Props) => {
  const { t } = useTranslation('plan')
  const nowMs = useNow()
  const askedMs = askedTimeMs(journey, nowMs)
  // The chip beside these is wider when it names a day.
  const isCramped = useIsCramped() || adelaideDate(askedMs) !== adelaideDate(nowMs)

  const bestUnder = (modeFilter: ModeFilter) => {
    if (!reply) return PENDING
    const atMs = bestTimeMs(
      shownOptions(reply, { ...journey, modeFilter, priority: 'fastest' }, nowMs),
      journey,
    )
    if (atMs === null) return t('modes.none')
    const time = clockTime(atMs)
    // A chip has room for the verb or for the day.
    const weekday = otherWeekday(atMs, askedMs)
    if (weekday) return `${weekday} ${time}`
    return isCramped ? time : t(isArriveBy(journey) ? 'modes.leave' : 'modes.arrive', { time })
  }

  return (
    <View
      aria-label={t('modes.label')}
      className="max-w-full grow flex-row gap-1.5"
      role="radiogroup"
    >
      {modeFilterSchema.options.map((modeFilter) => (
        <Chip
          key={modeFilter}
          checked={modeFilter === journey.modeFilter}
          className="shrink grow px-0.5"
          detail={bestUnder(modeFilter)}
          label={t(`modes.${modeFilter}`)}
          onPress={() => changePlan({ modeFilter })}
          role="radio"
        />
      ))}
    </View>
  )
}
