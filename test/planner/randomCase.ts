import { scheduledTimes } from '@halfpast/server/live/runTimes'
import { emptySnapshot, runKey, type RunTimes } from '@halfpast/server/live/snapshot'
import type { PlanQuery } from '@halfpast/server/planner/query'
import { formatTime } from '@halfpast/server/timetable/gtfs/values'
import type { Timetable } from '@halfpast/server/timetable/timetable'

import { randomFor } from '../../dev/simulator/random'
import { timetableOf } from '../support/network'
import { secOf, TUESDAY } from '../support/realtime'
import { placeOf } from './planOn'

/** A whole number from 0 up to a limit. */
type Dice = (limit: number) => number

const STOPS = 'A B C D E F G H I J K L'.split(' ')

/** Pairs of stops within a walk of each other, scattered over 8 km. */
const stopLines = (roll: Dice) =>
  STOPS.map((id, index) => {
    if (index === 0) return `stop ${id}`
    const [near, spread] = index % 2 === 1 ? [STOPS[index - 1], 450] : ['A', 8000]
    return `stop ${id} near=${near} east=${roll(spread)} north=${roll(spread)}`
  })

/** Routes may loop, trips overtake, and each route starts where the last ended, so that vehicles can carry on. */
const routeLines = (roll: Dice) => {
  const lines: string[] = []
  let terminus = 'A'
  let mode = 'bus'
  let arrivals: { block: string; sec: number }[] = []
  for (let route = 0; route < 8; route++) {
    const stops = [terminus]
    for (const length = 2 + roll(3); stops.length < length;)
      stops.push(STOPS.filter((id) => id !== stops.at(-1))[roll(STOPS.length - 1)]!)
    terminus = stops.at(-1)!
    mode = ['bus', 'train', 'tram'][roll(6)] ?? mode
    lines.push(`route R${route} ${mode} service=once`, stops.join(' '))
    arrivals = Array.from({ length: 2 + roll(4) }, (_, trip) => {
      const incoming = roll(2) === 0 ? arrivals[trip] : undefined
      const block = incoming?.block ?? `b${route}-${trip}`
      let sec = incoming ? incoming.sec + 60 * roll(13) : 8 * 3600 + 30 * roll(160)
      const cells = stops.map((_stop, position) => {
        const arrival = position === 0 ? sec : (sec += 60 + 30 * roll(12))
        if (position > 0 && position < stops.length - 1) sec += 30 * roll(3)
        return `${formatTime(arrival)}/${formatTime(sec)}${['!on', '!off'][roll(30)] ?? ''}`
      })
      lines.push(`t${route}-${trip} ${cells.join(' ')} block=${block}`)
      return { block, sec }
    })
  }
  return lines
}

const disturbed = (timetable: Timetable, trip: number, roll: Dice): RunTimes => {
  const times = scheduledTimes(timetable, { trip, serviceDate: TUESDAY })
  let delaySec = roll(700) - 100
  const delays = times.arrivals.map(() => (delaySec += roll(100) - 40))
  return {
    ...times,
    arrivals: times.arrivals.map((sec, call) => sec + delays[call]!),
    departures: times.departures.map((sec, call) => sec + delays[call]!),
    estimate: { source: 'position', updatedSec: secOf('07:00'), fromCall: 0 },
    spread: delays.flatMap(() => [20, 40 * (trip % 8)]),
    cancelled: roll(8) === 0,
    skippedCalls: roll(5) === 0 ? [roll(delays.length)] : [],
  }
}

/** A small network on one morning, a third of its runs delayed, and six queries. */
export const randomCase = (seed: number) => {
  const random = randomFor(`planner ${seed}`)
  const roll: Dice = (limit) => Math.floor(random.between(0, limit))
  const timetable = timetableOf(
    [
      `service once days=tue from=${TUESDAY} to=${TUESDAY}`,
      ...stopLines(roll),
      ...routeLines(roll),
    ].join('\n'),
  )
  const runs = timetable.trips.ids.flatMap((_, trip) =>
    roll(3) === 0 ? disturbed(timetable, trip, roll) : [],
  )
  const snapshot = {
    ...emptySnapshot(secOf('07:00')),
    runs: new Map(runs.map((run) => [runKey(run), run])),
  }

  const place = () =>
    placeOf(timetable, `${STOPS[roll(STOPS.length)]} ${20 + roll(900)}${'nesw'[roll(4)]}`)
  const queries = (['both', 'both', 'both', 'both', 'bus', 'train'] as const).map(
    (modeFilter): PlanQuery => {
      const arriveBy = roll(2) === 0
      const atSec = arriveBy ? secOf('09:15') + roll(2700) : secOf('07:45') + roll(1800)
      return {
        origin: place(),
        destination: place(),
        atSec,
        arriveBy,
        modeFilter,
        priority: 'fastest',
      }
    },
  )
  return { view: { timetable, snapshot }, queries }
}
