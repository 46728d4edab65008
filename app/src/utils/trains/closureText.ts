import type { Replacement, SubstituteStop } from '@halfpast/contract/closures'
import { type LineStatus } from '@halfpast/contract/lineStatus'
import type { DeparturesReply } from '@halfpast/contract/live'
import type { Mode } from '@halfpast/contract/network'
import { adelaideDate, clockTime } from '@halfpast/contract/time'
import { shortStationName } from '@halfpast/contract/trains'
import { t } from 'i18next'

import type { DistanceText } from '@/utils/distanceText'
import { listText } from '@/utils/trains/listText'
import { relativeDayText } from '@/utils/trains/whenText'

const AT_THE_STATION_METERS = 100

export const replacementText = (
  { buses, from, lastDate, lines, section }: Replacement,
  mode: Mode,
  nowMs: number,
  { namesLines = false } = {},
) => {
  const today = adelaideDate(nowMs)
  const fromMs = Date.parse(from)
  const firstDate = adelaideDate(Math.max(fromMs, nowMs))
  const until = lastDate > firstDate ? ` ${relativeDayText(lastDate, today)}` : ''
  const what = t('trains:replacement.buses', {
    buses: listText(buses),
    count: buses.length,
    mode: namesLines && mode === 'train' ? `${listText(lines)} ${mode}`.trim() : mode,
    section: section ? t('trains:replacement.section', section) : '',
  })
  return fromMs <= nowMs
    ? t('trains:replacement.current', { until, what })
    : t('trains:replacement.coming', {
        day: relativeDayText(firstDate, today),
        time: clockTime(fromMs),
        until,
        what,
      })
}

export const substituteStopText = ({ meters, name }: SubstituteStop, distanceText: DistanceText) =>
  meters > AT_THE_STATION_METERS
    ? t('trains:replacement.stopAway', { distance: distanceText(meters), stop: name })
    : t('trains:replacement.stop', { stop: name })

export const setDownTexts = (headsigns: string[], station: string) =>
  headsigns.map((headsign) => t('trains:replacement.setDownOnly', { headsign, station }))

export const boardClosureText = (
  { stop, substitute }: Pick<DeparturesReply, 'stop' | 'substitute'>,
  nowMs: number,
) => {
  if (!substitute) return null
  const namesLines = stop.routes.length > 1
  return [
    ...substitute.closures.map((closure) =>
      replacementText(closure, stop.mode, nowMs, { namesLines }),
    ),
    ...setDownTexts(substitute.setDownOnly, shortStationName(stop.name)),
  ].join(' ')
}

/** Each piece of works once, with all the lines that it touches. */
export const comingWorks = (lines: LineStatus[], nowMs: number) => {
  const announced = lines.flatMap((line) => line.announcedWorks.map((text) => ({ line, text })))
  const timetabled = lines
    .flatMap((line) =>
      line.comingReplacements.map((works) => ({
        fromMs: Date.parse(works.from),
        line,
        text: replacementText(works, line.mode, nowMs),
      })),
    )
    .sort((a, b) => a.fromMs - b.fromMs)
  const all = [...timetabled, ...announced]
  return all
    .filter(({ text }, index) => all.findIndex((other) => other.text === text) === index)
    .map(({ line, text }) => ({
      lineId: line.id,
      lineNames: listText(
        all.filter((other) => other.text === text).map((other) => other.line.name),
      ),
      text,
    }))
}
