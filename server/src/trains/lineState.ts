import type { LineReason, LineState } from '@halfpast/contract/lineStatus'
import { adelaideDate, HOUR_SEC, isoFromSec } from '@halfpast/contract/time'

import type { Moment } from '../live/read'
import { lacksToday, lastServiceDate } from '../timetable/serviceDays'
import { closesWholeLine, describeClosure, type Closure } from './closures'
import { isTracked, nextStartSec, type LineTrain } from './lineTrains'
import { headingOf, linksOfCalls, nameOfCall, sectionOf, type RailLine } from './railLines'

type Verdict = { state: LineState; reason: LineReason; closedLinks?: number[] }

const MAJOR_DELAY_SEC = 600
const MAJOR_CANCELLATIONS = 2

const reaches = (train: LineTrain, link: number) =>
  linksOfCalls(train.course, train.first, train.last).includes(link)

/**
 * Whether trains still serve a closure's track. Until its first bus leaves, any train counts. After
 * that, the last ones may still be on their way, so it takes one that has yet to start, each way.
 */
const isStillServed = ({ links, fromSec }: Closure, trains: LineTrain[], nowSec: number) => {
  const covers = (some: LineTrain[]) =>
    links.every((link) => some.some((train) => reaches(train, link)))
  if (nowSec < fromSec) return covers(trains)
  return ['down', 'up'].every((heading) =>
    covers(trains.filter(({ running, course }) => !running && headingOf(course) === heading)),
  )
}

const replaced = (
  moment: Moment,
  line: RailLine,
  trains: LineTrain[],
  closure?: Closure,
): Verdict | null => {
  if (!closure || isStillServed(closure, trains, moment.nowSec)) return null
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

const lateReason = (drawn: LineTrain[]) => {
  const late = drawn.filter(({ status }) => status === 'late')
  if (late.length === 0) return null
  const delays = late.map(({ delaySec }) => delaySec)
  const destinations = [...new Set(late.map(({ course, last }) => nameOfCall(course, last)))]
  return {
    kind: 'late' as const,
    count: late.length,
    leastSec: Math.min(...delays),
    mostSec: Math.max(...delays),
    towards: destinations.length === 1 ? destinations[0]! : null,
  }
}

const delayed = (due: LineTrain[], drawn: LineTrain[]): Verdict | null => {
  const count = due.filter(({ cancelled }) => cancelled).length
  const late = lateReason(drawn)
  if (count > 0 && count === due.length)
    return { state: 'closed', reason: { kind: 'all_cancelled' } }
  if (count >= MAJOR_CANCELLATIONS)
    return { state: 'major_delays', reason: { kind: 'cancelled', count } }
  if (late)
    return { state: late.mostSec > MAJOR_DELAY_SEC ? 'major_delays' : 'minor_delays', reason: late }
  return count > 0 ? { state: 'minor_delays', reason: { kind: 'cancelled', count } } : null
}

const undisturbed = (drawn: LineTrain[]): Verdict | null => {
  if (drawn.length === 0) return null
  return drawn.filter(isTracked).length * 2 >= drawn.length
    ? { state: 'on_time', reason: { kind: 'none_late' } }
    : { state: 'no_data', reason: { kind: 'untracked' } }
}

/** A timetable that has run out says nothing of whether trains run. */
const idle = (moment: Moment, line: RailLine, trains: LineTrain[]): Verdict => {
  const { timetable, nowSec } = moment
  const isUnknown = trains.length === 0 && lacksToday(timetable, nowSec)
  const atSec = isUnknown ? undefined : nextStartSec(moment, line)
  const hasRunOut =
    isUnknown || (atSec === undefined && lastServiceDate(timetable) === adelaideDate(nowSec * 1000))
  return {
    state: trains.length > 0 || hasRunOut ? 'no_data' : 'not_running',
    reason: { kind: 'next_train', at: atSec === undefined ? null : isoFromSec(atSec) },
  }
}

type Service = {
  /** The trains that are running or due within the hour. */
  due: LineTrain[]
  drawn: LineTrain[]
  /** An alert says that the line has no service, and no train contradicts it. */
  isOff: boolean
}

/** A line's state, from its trains and its next closure. */
export const judgeLine = (
  moment: Moment,
  line: RailLine,
  { due, drawn, isOff }: Service,
  closure?: Closure,
): Verdict => {
  const trains = due.filter(({ cancelled }) => !cancelled)
  return (
    replaced(moment, line, trains, closure) ??
    (isOff ? { state: 'closed', reason: { kind: 'all_cancelled', byAlert: true } } : null) ??
    cutShort(moment, line, trains) ??
    delayed(due, drawn) ??
    undisturbed(drawn) ??
    idle(moment, line, trains)
  )
}
