import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { NoteRow } from '@/components/plan/NoteRow'
import type { Plan } from '@/hooks/plan/usePlan'
import { useNow } from '@/hooks/useNow'
import { useTextScale } from '@/hooks/useTextScale'
import { openItinerary } from '@/navigation/plan'
import { leaveByText } from '@/utils/plan/card'
import { isArriveBy, type Journey } from '@/utils/plan/journey'
import { hasLeft } from '@/utils/plan/options'
import { clockOf } from '@/utils/timeText'

/** About what a card takes of the screen's height, and what the question and the bars do. */
const [CARD_HEIGHT, OTHER_HEIGHT] = [130, 320]

/** The answer to an arrive-by question, whose card the order by arrival may put out of view. */
export const LeaveBy = ({ journey, plan }: { journey: Journey; plan: Plan }) => {
  const { t } = useTranslation('plan')
  const nowMs = useNow()
  const { list, options } = plan
  const room = useWindowDimensions().height / useTextScale() - OTHER_HEIGHT
  const outOfView = list.slice(Math.max(1, Math.floor(room / CARD_HEIGHT)))
  const option = outOfView.find(({ recommended }) => recommended)?.option
  if (!isArriveBy(journey) || !option || hasLeft(option, nowMs)) return null

  return (
    <NoteRow
      icon="alarm-clock"
      onPress={() => openItinerary(journey, options, option.id)}
      text={t('leaving.toArrive', { time: clockOf(option.arriveAt) })}
      title={leaveByText(option, nowMs)}
    />
  )
}
