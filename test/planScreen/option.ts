import type { Itinerary } from '@halfpast/contract/plan'
import { adelaideInstant } from '@halfpast/contract/time'

/** A time on Tuesday 2 March 2027, or with "+" after it on the next day. */
export const at = (time: string) =>
  adelaideInstant(time.endsWith('+') ? '2027-03-03' : '2027-03-02', time.replace('+', ''))

export const iso = (time: string) => new Date(at(time)).toISOString()

const legOf = (text: string) => {
  const [start, name, end] = text.trim().split(' ')
  const times = {
    startAt: iso(start),
    endAt: iso(end),
    from: { name: `${name} on` },
    to: { name: `${name} off` },
  }
  if (/^\d+m$/.test(name)) return { kind: 'walk', meters: Number.parseInt(name), ...times }
  const timetabled = (time) => ({
    scheduledAt: iso(time),
    expectedAt: null,
    status: 'scheduled',
    delaySec: 0,
  })
  const mode = /\d/.test(name) ? 'bus' : name === 'Tram' ? 'tram' : 'train'
  return {
    kind: mode,
    tripId: name,
    fromStopId: 'on',
    toStopId: 'off',
    fromCall: 0,
    toCall: 1,
    route: { name, mode },
    departure: timetabled(start),
    arrival: timetabled(end),
    warnings: [],
    stopsBetween: [],
    ...times,
  }
}

/** An itinerary from legs such as "08:05 200m 08:08, 08:08 Gawler 08:30". */
export const option = (text: string) => {
  const legs = text.split(',').map(legOf)
  const [departAt, arriveAt] = [legs[0].startAt, legs.at(-1).endAt]
  return {
    id: text,
    departAt,
    arriveAt,
    durationMin: (Date.parse(arriveAt) - Date.parse(departAt)) / 60_000,
    walkMeters: legs.reduce((sum, { meters = 0 }) => sum + meters, 0),
    transfers: Math.max(0, legs.filter(({ kind }) => kind !== 'walk').length - 1),
    offeredUnder: ['both', 'train', 'bus'],
    preference: 0,
    again: [],
    legs,
  } as Itinerary
}
