import type { ParseReply, ParseRequest } from '@halfpast/contract/assistant'
import type { FoundPlace } from '@halfpast/contract/places'
import { plainWords } from '@halfpast/contract/words'

import { NOW, type JourneyEndName, type PlanForm } from '@/utils/plan/journey'
import { barePlace } from '@/utils/plan/places'
import type { SavedRoute } from '@/utils/saved/savedRoute'

interface Heard {
  said: string
  candidates: FoundPlace[]
  /** It is "home" or "work", which only a saved route can place. */
  isOwn: boolean
}

/** What a question was taken to mean, with the rider's corrections. An end that is null is still open. */
export interface Reading extends PlanForm {
  /** How long `when` is before the event that the rider named. */
  marginMin: number
  wantsDistance: boolean
  onFoot: boolean
  heard: Record<JourneyEndName, Heard>
  /** The rider's last words gave only the origin, so it holds for the next trip too. */
  keepsOrigin: boolean
}

const ENDS = ['destination', 'origin'] as const
const UNSAID: Heard = { candidates: [], isOwn: false, said: '' }

const BLANK: Reading = {
  destination: null,
  heard: { destination: UNSAID, origin: UNSAID },
  keepsOrigin: false,
  marginMin: 0,
  modeFilter: 'both',
  onFoot: false,
  origin: 'here',
  priority: 'fastest',
  wantsDistance: false,
  when: NOW,
}

/** The end that the rider must be asked about before anything can be planned. */
export const openEndOf = (reading: Reading, canLocate: boolean) =>
  ENDS.find((end) => reading[end] === null || (reading[end] === 'here' && !canLocate))

/** What the assistant has asked, which the server needs to read the answer. */
export const questionOf = (
  reading: Reading | null,
  canLocate: boolean,
): ParseRequest['answering'] => {
  const end = reading && openEndOf(reading, canLocate)
  if (!end) return null
  const { candidates, said } = reading.heard[end]
  return { choosing: candidates.length > 1 ? said : null, end }
}

const routeLabelled = (routes: SavedRoute[], text: string) => {
  const wanted = plainWords(text).join(' ')
  return wanted ? routes.find(({ label }) => plainWords(label).join(' ') === wanted) : undefined
}

const heardIn = ({ candidates, ownPlaces, parsed }: ParseReply, end: JourneyEndName): Heard => ({
  candidates: candidates[end],
  isOwn: ownPlaces[end] !== null,
  said: ownPlaces[end] ?? parsed[end],
})

/** Lays the time and wishes of a reply over a reading, and leaves what went unsaid. */
const withWishes = (reading: Reading, { onFoot, parsed, time, wishes }: ParseReply): Reading => ({
  ...reading,
  ...(time && {
    marginMin: time.marginMin,
    when: { atMs: Date.parse(time.at), kind: time.arriveBy ? 'arrive' : 'depart' },
  }),
  modeFilter: wishes?.modeFilter ?? reading.modeFilter,
  onFoot: onFoot || (reading.onFoot && !wishes?.modeFilter),
  priority: wishes?.priority ?? reading.priority,
  wantsDistance: parsed.wantsDistance || onFoot || reading.wantsDistance,
})

interface Turn {
  reply: ParseReply
  canLocate: boolean
  savedRoutes: SavedRoute[]
}

/** The trip that some words add to: the last one if they fill a gap in it, and else a new one. */
const tripFor = (previous: Reading | null, named: JourneyEndName[]): Reading => {
  if (!previous || named.length === 2) return BLANK
  if (previous.destination === null) return previous
  if (named[0] === 'origin')
    return previous.origin === null || previous.origin === 'here' ? previous : BLANK
  if (!previous.keepsOrigin || previous.origin === null) return BLANK
  return { ...BLANK, origin: previous.origin }
}

/** The trip after the rider's next words. Null when they are about no trip. */
export const readingAfter = (
  previous: Reading | null,
  { canLocate, reply, savedRoutes }: Turn,
): Reading | null => {
  const opened = !questionOf(previous, canLocate) && routeLabelled(savedRoutes, reply.text)
  if (opened) {
    const { destination, modeFilter, origin, priority } = opened
    return { ...BLANK, destination, modeFilter, origin, priority }
  }

  const named = ENDS.filter((end) => heardIn(reply, end).said || reply.candidates[end].length > 0)
  if (reply.routes.length > 0 && !named.includes('destination')) return null
  if (named.length === 0) {
    const { onFoot, time, wishes } = reply
    const amends = wishes && (time || onFoot || wishes.priority || wishes.modeFilter)
    return previous && amends ? withWishes(previous, reply) : null
  }

  const reading = { ...tripFor(previous, named), keepsOrigin: !named.includes('destination') }
  for (const end of named) {
    const heard = heardIn(reply, end)
    const saved = routeLabelled(savedRoutes, heard.said)
    const [place, rival] = heard.candidates
    reading[end] = saved?.destination ?? (place && !rival ? barePlace(place) : null)
    reading.heard = { ...reading.heard, [end]: heard }
    if (saved && end === 'destination') {
      if (reading.origin === 'here' && !canLocate) reading.origin = saved.origin
      if (reading.priority === BLANK.priority) reading.priority = saved.priority
      if (reading.modeFilter === BLANK.modeFilter) reading.modeFilter = saved.modeFilter
    }
  }
  return withWishes(reading, reply)
}
