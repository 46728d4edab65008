import type { LineReason, LineState, LineStatus } from '@halfpast/contract/lineStatus'
import { delayMinutes } from '@halfpast/contract/status'
import { adelaideDate, HOUR_MS } from '@halfpast/contract/time'
import type { LineBadge } from '@halfpast/contract/trains'
import { t } from 'i18next'

import { clockOf } from '@/utils/timeText'
import { replacementText } from '@/utils/trains/closureText'
import { listText } from '@/utils/trains/listText'
import { whenText } from '@/utils/trains/whenText'

type Mode = LineBadge['mode']

const STATE_TONES = {
  closed: 'bad',
  major_delays: 'bad',
  minor_delays: 'warn',
  no_data: 'faint',
  not_running: 'faint',
  on_time: 'good',
  part_closed: 'bad',
} as const satisfies Record<LineState, string>

/** A longer pause than this is more than the night's. */
const LONGEST_NIGHT_MS = 12 * HOUR_MS
const MOST_NAMED = 2

/** Green would contradict a warning under it. */
export const stateTone = ({ standing, state, warnings }: LineStatus, outdated: boolean) =>
  outdated || (state === 'on_time' && (standing || warnings.length > 0))
    ? 'faint'
    : STATE_TONES[state]

/** When an idle line starts again, if that is as soon as usual. */
const resumesAt = ({ reason }: LineStatus, nowMs: number) =>
  reason.kind === 'next_train' && reason.at && Date.parse(reason.at) - nowMs < LONGEST_NIGHT_MS
    ? clockOf(reason.at)
    : null

const isOneCancelled = ({ reason }: LineStatus) => reason.kind === 'cancelled' && reason.count === 1

export const stateText = (line: LineStatus, nowMs: number) => {
  const { mode, state } = line
  const time = resumesAt(line, nowMs)
  if (time)
    return t(state === 'not_running' ? 'trains:state.until' : 'trains:state.next', { mode, time })
  return t(isOneCancelled(line) ? 'trains:state.oneCancelled' : `trains:state.${state}`)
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

const cancellationsText = ({ cancellations, mode }: LineStatus, count: number) =>
  count > MOST_NAMED || cancellations.length === 0
    ? t('trains:reason.cancelled', { count, mode })
    : t('trains:reason.cancelledRuns', {
        count,
        runs: listText(
          cancellations.map(({ departAt, origin }) =>
            t('trains:reason.run', { origin, time: clockOf(departAt) }),
          ),
        ),
      })

const standingText = ({ count, near }: NonNullable<LineStatus['standing']>, mode: Mode) =>
  near.length > MOST_NAMED
    ? t('trains:reason.standingBetween', {
        count,
        mode,
        names: listText([...near.slice(0, 1), ...near.slice(-1)]),
      })
    : t('trains:reason.standingNear', { count, mode, names: listText(near) })

/** Why a line is in its state, in one sentence. */
export const reasonText = (line: LineStatus, nowMs: number): string => {
  const { mode, reason, state, tracked } = line
  switch (reason.kind) {
    case 'replaced':
      return replacementText(reason, mode, nowMs)
    case 'cut_short':
      return t('trains:reason.cutShort', { mode, ...reason.section })
    case 'all_cancelled':
      return t(`trains:reason.${reason.byAlert ? 'noService' : 'allCancelled'}`, { mode })
    case 'cancelled':
      return cancellationsText(line, reason.count)
    case 'late':
      return lateText(reason, mode)
    case 'next_train':
      if (!reason.at)
        return t(`trains:reason.${state === 'not_running' ? 'noTrains' : 'timetableEnded'}`, {
          mode,
        })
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

/** A sentence for each thing that is wrong on a line, and none when all is as usual. */
export const troubleTexts = (line: LineStatus, nowMs: number) => {
  const { cancellations, mode, reason, standing, warnings } = line
  const stateSaysAll =
    ['none_late', 'untracked'].includes(reason.kind) ||
    (reason.kind === 'all_cancelled' && reason.byAlert) ||
    resumesAt(line, nowMs) !== null
  const hidesCancellations =
    cancellations.length > 0 && !['cancelled', 'all_cancelled'].includes(reason.kind)
  return [
    ...warnings,
    standing && standingText(standing, mode),
    stateSaysAll ? null : reasonText(line, nowMs),
    hidesCancellations ? cancellationsText(line, cancellations.length) : null,
  ].filter((text) => text !== null)
}
