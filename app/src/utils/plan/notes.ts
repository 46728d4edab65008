import type { OtherModesNote, PlanNote, PlanReply } from '@halfpast/contract/plan'
import { adelaideDate } from '@halfpast/contract/time'
import { getFixedT } from 'i18next'

import type { DistanceText } from '@/utils/distanceText'
import { askedTimeMs, isArriveBy, type Journey } from '@/utils/plan/journey'
import { briefStopName, timeAndDay, walkTimeText } from '@/utils/plan/wording'
import { clockOf } from '@/utils/timeText'

const t = getFixedT(null, 'plan')

type Note = PlanNote | OtherModesNote
type NearMiss = Exclude<Note, { kind: 'cancelled' }>

/** The notes for a journey's mode, less those whose ride has gone since the rider asked. */
export const shownNotes = ({ notes, otherModes }: PlanReply, journey: Journey, nowMs: number) =>
  [...notes, ...otherModes].filter(
    ({ modeFilter, ride }) =>
      modeFilter === journey.modeFilter &&
      (Date.parse(ride.startAt) >= nowMs || askedTimeMs(journey, nowMs) < nowMs),
  )

export const noteText = (note: Note, distanceText: DistanceText, nowMs: number) => {
  const trip = {
    arrive: clockOf(note.arriveAt),
    route: note.ride.route.name,
    stop: briefStopName(note.ride.fromName),
    time: clockOf(note.ride.startAt),
  }
  switch (note.kind) {
    case 'cancelled':
      return t(`notes.${note.disruption}`, trip)
    case 'just_late':
      return t('notes.just_late', { ...trip, time: clockOf(note.departAt) })
    case 'last_service':
      return t('notes.last_service', {
        arrive: trip.arrive,
        distance: distanceText(note.metersLeft),
        place: briefStopName(note.replan.destination.name),
      })
    case 'other_modes':
      return t(note.modeFilter === 'train' ? 'notes.noTrain' : 'notes.noBus', {
        arrive: trip.arrive,
        time: timeAndDay(Date.parse(note.departAt), adelaideDate(nowMs)),
      })
    case 'next_morning':
      return t('notes.next_morning', {
        time: timeAndDay(Date.parse(note.replan.departAt), adelaideDate(nowMs)),
      })
    case 'nearest_station': {
      const ends = (['origin', 'destination'] as const).flatMap((end) => {
        const [station, meters = 0] = [note.replan[end], note.meters[end]]
        if (!station) return []
        const place = briefStopName(station.name)
        return t(`notes.station.${end}`, { distance: distanceText(meters), place })
      })
      return t('notes.nearest_station', { ends: ends.join(', ') })
    }
  }
}

export const longWalkText = (meters: number, journey: Journey, distanceText: DistanceText) =>
  t(isArriveBy(journey) ? 'notes.walkLater' : 'notes.walkSooner', {
    distance: distanceText(meters),
    duration: walkTimeText(meters),
  })

/** The journey that a tap on a note plans. */
export const journeyAfter = (note: NearMiss, journey: Journey): Journey => {
  if (note.kind === 'just_late')
    return { ...journey, when: { atMs: Date.parse(note.replan.arriveBy), kind: 'arrive' } }
  if (note.kind === 'next_morning')
    return { ...journey, when: { atMs: Date.parse(note.replan.departAt), kind: 'depart' } }
  return { ...journey, ...note.replan }
}
