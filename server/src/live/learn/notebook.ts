import { listIn } from '../../util/listIn'
import type { Claims } from '../score/tally'
import type { Start } from './runningTimes'
import type { Opinions } from './weigh'

type Note = { opinions: Opinions; claims: Claims & { marginSec: number } }

/** A sample of one run's forecasts, by the call whose arrival will judge them. */
export type Notebook = {
  starts: Map<number, Start[]>
  notes: Map<number, Note[]>
  /** The stamp of the last forecast that was noted, and how many have been. */
  notedSec: number
  pages: number
}

/** Forecasts closer together than this tell much the same. */
const NOTE_EVERY_SEC = { followed: 50, waiting: 200, unseen: 200 }
const DISTANT_SEC = 25 * 60
const DISTANT_ONE_IN = 6
/** Bus stops are so many and so close that a share of them tells as much. */
const BUS_CALLS_ONE_IN = 8
/** Bounds what a vehicle that never moves on can pile up. */
const MOST_FOR_A_CALL = 60
/** After this, a standing vehicle is an incident, and tells nothing of the hop. */
const LONGEST_STOOD_SEC = 200

export const emptyNotebook = (): Notebook => ({
  starts: new Map(),
  notes: new Map(),
  notedSec: -Infinity,
  pages: 0,
})

const add = <Item>(lists: Map<number, Item[]>, call: number, item: Item) => {
  const list = listIn(lists, call)
  if (list.push(item) > MOST_FOR_A_CALL) list.shift()
}

export const noteStart = ({ starts }: Notebook, start: Start) => {
  if (start.stoodSec < LONGEST_STOOD_SEC) add(starts, start.call + 1, start)
}

/** Notes some of a forecast's calls, taking each in turn, if it is time to. */
export const noteForecast = (
  notebook: Notebook,
  forecast: readonly Opinions[],
  claimsOf: (opinions: Opinions) => Note['claims'],
) => {
  const situation = forecast[0]?.outlook.situation
  if (!situation) return
  const { atSec, start, lessons } = situation
  if (atSec < notebook.notedSec + NOTE_EVERY_SEC[start.stage]) return
  notebook.notedSec = atSec
  const turn = lessons.scheduled.trip + notebook.pages++
  for (const opinions of forecast) {
    const { call, usualSec } = opinions.outlook
    const oneIn =
      (lessons.mode === 'bus' ? BUS_CALLS_ONE_IN : 1) *
      (usualSec - atSec > DISTANT_SEC ? DISTANT_ONE_IN : 1)
    if ((call + turn) % oneIn === 0)
      add(notebook.notes, call, { opinions, claims: claimsOf(opinions) })
  }
}
