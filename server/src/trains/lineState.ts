import { HOUR_SEC, isoFromSec } from '@halfpast/contract/time'
import type { LineReason, LineState } from '@halfpast/contract/trains'

import type { Moment } from '../live/read'
import { closesWholeLine, describeClosure, type Closure } from './closures'
import { countTrains, nextStartSec, type LineTrain } from './lineTrains'
import { linksOfCalls, sectionOf, type RailLine } from './railLines'

type Verdict = { state: LineState; reason: LineReason; closedLinks?: number[] }

const MAJOR_DELAY_SEC = 600
const MAJOR_CANCELLATIONS = 2

const reaches = (train: LineTrain, link: number) =>
  linksOfCalls(train.course, train.first, train.last).includes(link)

/** A closure decides the state once the last train through it has finished, and its buses come next. */
const replaced = (
  moment: Moment,
  line: RailLine,
  trains: LineTrain[],
  closure?: Closure,
): Verdict | null => {
  if (!closure || closure.links.every((link) => trains.some((train) => reaches(train, link))))
    return null
  const closed = trains.length === 0 && closesWholeLine(line, closure)
  const busesDue = closure.fromSec <= moment.nowSec + HOUR_SEC
  if (!busesDue && !(closed && closure.toSec < (nextStartSec(moment, line) ?? Infinity)))
    return null
  return {
    state: closed ? 'closed' : 'part_closed',
    reason: { kind: 'replaced', ...describeClosure(moment.timetable, line, closure) },
    closedLinks: closure.links,
  }
}

/**
 * Track that trains are being turned back from. The feed says nothing of a train until shortly
 * before it starts, so once two are turned back, one that is only in the timetable proves nothing.
 */
const cutShort = ({ timetable }: Moment, line: RailLine, trains: LineTrain[]): Verdict | null => {
  const altered = trains.filter(({ times }) => times.skippedCalls.length > 0)
  const lost = [...line.layout.links.keys()].filter((link) => {
    const turned = altered.filter(
      (train) => train.course.links.includes(link) && !reaches(train, link),
    ).length
    const counts = (train: LineTrain) => turned < 2 || train.running || train.status !== 'scheduled'
    return turned > 0 && !trains.some((train) => counts(train) && reaches(train, link))
  })
  if (lost.length === 0) return null
  return {
    state: 'part_closed',
    reason: { kind: 'cut_short', section: sectionOf(timetable, line, lost) },
    closedLinks: lost,
  }
}

const delayed = (trains: LineTrain[], cancelled: number): Verdict | null => {
  if (cancelled > 0 && trains.length === 0)
    return { state: 'closed', reason: { kind: 'all_cancelled' } }
  if (cancelled >= MAJOR_CANCELLATIONS)
    return { state: 'major_delays', reason: { kind: 'cancelled', count: cancelled } }
  const late = trains.filter(({ status }) => status === 'late')
  if (late.length === 0) return null

  const delays = late.map(({ delaySec }) => delaySec)
  const mostSec = Math.max(...delays)
  const destinations = [...new Set(late.map(({ destination }) => destination))]
  const towards = destinations.length === 1 ? destinations[0]! : null
  return {
    state: mostSec > MAJOR_DELAY_SEC ? 'major_delays' : 'minor_delays',
    reason: { kind: 'late', count: late.length, leastSec: Math.min(...delays), mostSec, towards },
  }
}

const undisturbed = (
  moment: Moment,
  line: RailLine,
  trains: LineTrain[],
  cancelled: number,
): Verdict => {
  const { running, tracked } = countTrains(trains, moment.nowSec)
  const state = tracked > 0 && tracked * 2 >= running ? 'on_time' : 'no_data'
  if (cancelled > 0) return { state, reason: { kind: 'cancelled', count: cancelled } }
  if (running > 0)
    return { state, reason: { kind: state === 'on_time' ? 'none_late' : 'untracked' } }

  const atSec = nextStartSec(moment, line)
  return {
    state: trains.length === 0 ? 'not_running' : state,
    reason: { kind: 'next_train', at: atSec === undefined ? null : isoFromSec(atSec) },
  }
}

/** A line's state, from its trains that are running or due within the hour, and its next closure. */
export const judgeLine = (
  moment: Moment,
  line: RailLine,
  due: LineTrain[],
  closure?: Closure,
): Verdict => {
  const trains = due.filter(({ cancelled }) => !cancelled)
  const cancelled = due.length - trains.length
  return (
    replaced(moment, line, trains, closure) ??
    cutShort(moment, line, trains) ??
    delayed(trains, cancelled) ??
    undisturbed(moment, line, trains, cancelled)
  )
}
