import type { PlanReply } from '@halfpast/contract/plan'

import { Banner } from '@/components/kit/Banner'
import { NoteRow } from '@/components/plan/NoteRow'
import { useDistanceText } from '@/hooks/useDistanceText'
import { useNow } from '@/hooks/useNow'
import { replan } from '@/navigation/plan'
import type { Journey } from '@/utils/plan/journey'
import { journeyAfter, longWalkText, noteText, shownNotes } from '@/utils/plan/notes'

const ICONS = {
  just_late: 'clock-alert',
  last_service: 'moon',
  nearest_station: 'car-front',
  next_morning: 'sunrise',
  other_modes: 'route',
} as const

/** What does not fit a list: the cancelled service that would have been best, near misses and a long walk. */
export const PlanNotes = ({ journey, reply }: { journey: Journey; reply: PlanReply }) => {
  const distanceText = useDistanceText()
  const nowMs = useNow()

  const notes = shownNotes(reply, journey, nowMs).map((note) =>
    note.kind === 'cancelled' ? (
      <Banner
        key={note.kind}
        icon="circle-x"
        text={noteText(note, distanceText, nowMs)}
        tone="bad"
      />
    ) : (
      <NoteRow
        key={note.kind}
        icon={ICONS[note.kind]}
        onPress={() => replan(journeyAfter(note, journey))}
        text={noteText(note, distanceText, nowMs)}
      />
    ),
  )
  return (
    <>
      {notes}
      {reply.longWalkMeters !== null && (
        <Banner
          icon="footprints"
          text={longWalkText(reply.longWalkMeters, journey, distanceText)}
        />
      )}
    </>
  )
}
