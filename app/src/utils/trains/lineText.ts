import { delayMinutes } from '@halfpast/contract/status'
import { adelaideDate, clockTime } from '@halfpast/contract/time'
import type {
  LineBadge,
  LineReason,
  LineState,
  LineStatus,
  Replacement,
} from '@halfpast/contract/trains'
import { t } from 'i18next'

import { relativeDayText, whenText } from '@/utils/trains/whenText'

type Mode = LineBadge['mode']

export const STATE_TONES = {
  closed: 'bad',
  major_delays: 'bad',
  minor_delays: 'warn',
  no_data: 'faint',
  not_running: 'faint',
  on_time: 'good',
  part_closed: 'bad',
} as const satisfies Record<LineState, string>

const listText = (items: string[]) =>
  items.length < 2
    ? items.join()
    : t('trains:replacement.list', {
        last: items.slice(-1).join(),
        others: items.slice(0, -1).join(', '),
      })

export const replacementText = (
  { buses, from, lastDate, section }: Replacement,
  mode: Mode,
  nowMs: number,
) => {
  const today = adelaideDate(nowMs)
  const fromMs = Date.parse(from)
  const firstDate = adelaideDate(Math.max(fromMs, nowMs))
  const until = lastDate > firstDate ? ` ${relativeDayText(lastDate, today)}` : ''
  const what = t('trains:replacement.buses', {
    buses: listText(buses),
    count: buses.length,
    mode,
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

const lateText = (
  { count, leastSec, mostSec, towards }: Extract<LineReason, { kind: 'late' }>,
  mode: Mode,
) => {
  const least = delayMinutes(leastSec)
  const most = delayMinutes(mostSec)
  return t('trains:reason.late', {
    count,
    minutes: least === most ? String(most) : t('trains:reason.minuteRange', { least, most }),
    mode,
    towards: towards ? t('trains:reason.towards', { station: towards }) : '',
  })
}

/** Why a line is in its state, in one sentence. */
export const reasonText = ({ mode, reason, state, tracked }: LineStatus, nowMs: number): string => {
  switch (reason.kind) {
    case 'replaced':
      return replacementText(reason, mode, nowMs)
    case 'cut_short':
      return t('trains:reason.cutShort', { mode, ...reason.section })
    case 'all_cancelled':
      return t('trains:reason.allCancelled', { mode })
    case 'cancelled':
      return t('trains:reason.cancelled', { count: reason.count, mode })
    case 'late':
      return lateText(reason, mode)
    case 'next_train':
      if (!reason.at) return t('trains:reason.noTrains', { mode })
      return t(`trains:reason.${state === 'not_running' ? 'firstTrain' : 'nextTrain'}`, {
        mode,
        when: whenText(reason.at, adelaideDate(nowMs)),
      })
    case 'untracked':
      return t(`trains:reason.${tracked === 0 ? 'noneTracked' : 'tooFewTracked'}`, { mode })
    case 'none_late':
      return t('trains:reason.noneLate', { mode })
  }
}

export const trackedText = ({ running, tracked }: LineStatus) =>
  running > 0 ? t('trains:tracked', { running, tracked }) : null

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
