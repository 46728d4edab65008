import { isoFromSec } from '@halfpast/contract/time'
import type { LineReason, LineState } from '@halfpast/contract/trains'

import { closesWholeLine, describeClosure, type Closure } from './closures'
import { trainsOfLine, type LineTrain } from './lineTrains'
import { linksOfCalls, sectionOf, type RailLine } from './railLines'
import { HOUR_SEC, searchAhead, type Moment } from './runs'

type Verdict = { state: LineState; reason: LineReason; closedLinks?: number[] }

const MAJOR_DELAY_SEC = 600
const MAJOR_CANCELLATIONS = 2

const reaches = (train: LineTrain, link: number) =>
  linksOfCalls(train.course, train.first, train.last).includes(link)

/** A closure decides the state once its buses are due and the last train through it has finished. */
const replaced = (
  moment: Moment,
  line: RailLine,
  trains: LineTrain[],
  closure?: Closure,
): Verdict | null => {
  if (!closure || closure.fromSec > moment.nowSec + HOUR_SEC) return null
  if (closure.links.every((link) => trains.some((train) => reaches(train, link)))) return null
  return {
    state: trains.length === 0 && closesWholeLine(line, closure) ? 'closed' : 'part_closed',
    reason: { kind: 'replaced', ...describeClosure(moment.timetable, line, closure) },
    closedLinks: closure.links,
  }
}

/** The feed says nothing of a train until shortly before it starts, so that one proves no track open. */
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

const nextTrain = (moment: Moment, line: RailLine): LineReason => {
  const atSec = searchAhead(moment.nowSec, (untilSec) => {
    const starts = trainsOfLine(moment, line, untilSec)
      .filter(({ cancelled, first, next }) => !cancelled && next <= first)
      .map(({ times, first }) => times.departures[first]!)
    return starts.length > 0 ? Math.min(...starts) : undefined
  })
  return { kind: 'next_train', at: atSec === undefined ? null : isoFromSec(atSec) }
}

export const countTrains = (trains: LineTrain[]) => {
  const running = trains.filter((train) => train.running)
  return {
    running: running.length,
    tracked: running.filter(({ status }) => status !== 'scheduled').length,
  }
}

const undisturbed = (
  moment: Moment,
  line: RailLine,
  trains: LineTrain[],
  cancelled: number,
): Verdict => {
  if (trains.length === 0) {
    return cancelled > 0
      ? { state: 'closed', reason: { kind: 'all_cancelled' } }
      : { state: 'not_running', reason: nextTrain(moment, line) }
  }
  const { running, tracked } = countTrains(trains)
  const state = tracked > 0 && tracked * 2 >= running ? 'on_time' : 'no_data'
  if (cancelled > 0) return { state, reason: { kind: 'cancelled', count: cancelled } }
  if (running === 0) return { state, reason: nextTrain(moment, line) }
  return { state, reason: { kind: state === 'on_time' ? 'none_late' : 'untracked' } }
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
    (trains.length > 0 ? delayed(trains, cancelled) : null) ??
    undisturbed(moment, line, trains, cancelled)
  )
}
