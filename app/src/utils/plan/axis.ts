import type { Itinerary } from '@halfpast/contract/plan'
import { MINUTE_MS } from '@halfpast/contract/time'

import { arriveMs, departMs } from '@/utils/plan/options'

interface Span {
  fromMs: number
  toMs: number
  /** Where the span starts on the axis. */
  x: number
}

/**
 * The time axis that a list's cards share, in points. A long lull in which no option is under way
 * is cut out, or tonight's last train and tomorrow's first would both be drawn as slivers.
 */
export interface Axis {
  width: number
  pointsPerMs: number
  spans: Span[]
  ticks: { atMs: number; x: number }[]
}

const LONGEST_LULL_MS = 15 * MINUTE_MS
export const CUT_WIDTH = 14
const TICK_STEPS_MIN = [5, 10, 15, 30, 60, 120, 240]
/** Adelaide is a whole number of hours and a half from UTC. */
const ZONE_HALF_HOUR_MS = 30 * MINUTE_MS

export const xOf = ({ pointsPerMs, spans }: Pick<Axis, 'pointsPerMs' | 'spans'>, atMs: number) => {
  const span = spans.findLast(({ fromMs }) => fromMs <= atMs)
  return span ? span.x + (atMs - span.fromMs) * pointsPerMs : 0
}

const busySpans = (options: Itinerary[]) => {
  const spans: Span[] = []
  for (const option of [...options].sort((a, b) => departMs(a) - departMs(b))) {
    const last = spans.at(-1)
    if (last && departMs(option) - last.toMs <= LONGEST_LULL_MS)
      last.toMs = Math.max(last.toMs, arriveMs(option))
    else spans.push({ fromMs: departMs(option), toMs: arriveMs(option), x: 0 })
  }
  return spans
}

const roundTimesIn = ({ fromMs, toMs }: Span, stepMs: number) => {
  const firstMs = Math.ceil((fromMs + ZONE_HALF_HOUR_MS) / stepMs) * stepMs - ZONE_HALF_HOUR_MS
  const count = Math.floor((toMs - firstMs) / stepMs) + 1
  return count > 0
    ? Array.from({ length: count }, (_, index) => firstMs + index * stepMs)
    : [fromMs]
}

export const axisOf = (options: Itinerary[], width: number, labelWidth: number): Axis => {
  const spans = busySpans(options)
  const busyMs = spans.reduce((sum, { fromMs, toMs }) => sum + toMs - fromMs, 0)
  const pointsPerMs = (width - CUT_WIDTH * (spans.length - 1)) / Math.max(busyMs, MINUTE_MS)
  const stepMin = TICK_STEPS_MIN.find((min) => min * MINUTE_MS * pointsPerMs >= labelWidth) ?? 480

  let spanX = 0
  for (const span of spans) {
    span.x = spanX
    spanX += (span.toMs - span.fromMs) * pointsPerMs + CUT_WIDTH
  }

  // Where the axis is cut, the time at which each piece starts matters more than round ones.
  const starts = spans.length > 1 ? spans.map(({ fromMs }) => fromMs) : []
  const ticks: Axis['ticks'] = []
  for (const atMs of [
    ...starts,
    ...spans.flatMap((span) => roundTimesIn(span, stepMin * MINUTE_MS)),
  ]) {
    const x = xOf({ pointsPerMs, spans }, atMs)
    if (ticks.every((tick) => Math.abs(tick.x - x) >= labelWidth)) ticks.push({ atMs, x })
  }
  return { pointsPerMs, spans, ticks, width }
}
