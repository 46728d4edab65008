import { memoize } from '@halfpast/contract/memoize'
import { delayMinutes, type Status } from '@halfpast/contract/status'
import { clockTime, HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { t } from 'i18next'

import { callMs, type Call, type CallStatus } from '@/utils/calls/call'
import { clockOf, countdownText, dayText } from '@/utils/timeText'

const LONGEST_COUNTDOWN_MS = 3 * HOUR_MS

const STATUS_TONES = {
  cancelled: 'bad',
  early: 'warn',
  late: 'warn',
  on_time: 'good',
  scheduled: 'faint',
} as const satisfies Record<Status, string>

const REMEMBERED_WORDS = 64

/** Each row asks for its status several times, and a list has only a few different ones. */
const wordsOf = memoize(
  (kind: Status | 'lastSeenLate') =>
    memoize((minutes: number) => t(`status.${kind}`, { minutes }), REMEMBERED_WORDS),
  REMEMBERED_WORDS,
)

export const statusText = ({ delaySec, lastSeenLateSec, notStopping, status }: CallStatus) => {
  if (notStopping) return t('status.notStopping')
  return status === 'scheduled' && lastSeenLateSec
    ? wordsOf('lastSeenLate')(delayMinutes(lastSeenLateSec))
    : wordsOf(status)(delayMinutes(delaySec))
}

/** A status in words and colour. Only a cancellation keeps its colour once it is outdated. */
export const presentStatus = (call: CallStatus, outdated: boolean) => {
  const cancelled = call.status === 'cancelled'
  const live = !outdated && !cancelled && call.status !== 'scheduled'
  const statusTone = STATUS_TONES[live || cancelled ? call.status : 'scheduled']
  return { cancelled, live, statusTone, statusWords: statusText(call) }
}

/** All that a screen says of a time and its status. */
export const presentCall = (call: Call, outdated: boolean) => {
  const status = presentStatus(call, outdated)
  const hasMoved = call.status === 'late' || call.status === 'early'
  return {
    ...status,
    time: clockTime(callMs(call)),
    timeTone: status.live ? ('ink' as const) : ('faint' as const),
    /** The timetable's time, to be struck through. */
    was: hasMoved ? clockOf(call.scheduledAt) : null,
  }
}

/** Equal for two calls that `presentCall` shows alike. */
export const toShownMinutes = (call: Call) => ({
  ...call,
  delaySec: delayMinutes(call.delaySec),
  expectedAt: Math.floor(callMs(call) / MINUTE_MS),
})

export const isFarOff = (call: Call, nowMs: number) => callMs(call) - nowMs > LONGEST_COUNTDOWN_MS

/** A countdown, or the day of a call that is far off. Null where there is nothing to count down to. */
export const waitText = (call: Call, outdated: boolean, nowMs: number) => {
  const atMs = callMs(call)
  if (call.status === 'cancelled') return null
  if (isFarOff(call, nowMs)) return dayText(atMs)
  const isOverdue = call.lastSeenLateSec !== undefined && atMs < nowMs
  return outdated || isOverdue ? null : countdownText(atMs, nowMs)
}

/**
 * A row as one sentence for a screen reader. The status follows the `parts`, but a cancellation
 * leads, unless they already hold it.
 */
export const spokenCall = (
  { cancelled, live, statusWords }: ReturnType<typeof presentStatus>,
  parts: (string | null)[],
) => {
  const status = parts.includes(statusWords) ? null : statusWords
  const sentence = cancelled ? [status, ...parts] : [...parts, status, live && t('status.live')]
  return sentence.filter(Boolean).join(', ')
}
