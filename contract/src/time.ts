import { z } from 'zod'

import { memoize } from './memoize'

export const TIME_ZONE = 'Australia/Adelaide'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS
export const HOUR_SEC = HOUR_MS / 1000
export const DAY_SEC = DAY_MS / 1000

/** Adelaide's clocks only ever change on a UTC half hour. */
const OFFSET_STEP_MS = 30 * MINUTE_MS
const REMEMBERED = 2048

const inThisCentury = (text: string) => text.startsWith('20')
const CENTURY_MESSAGE = 'Choose a date in the years 2000 to 2099.'

/** An ISO 8601 instant, with `Z` or an offset. */
export const instantSchema = z.iso.datetime({ offset: true }).refine(inThisCentury, CENTURY_MESSAGE)
/** "YYYY-MM-DD" */
export const dateSchema = z.iso.date().refine(inThisCentury, CENTURY_MESSAGE)
/** "HH:mm" */
export const clockTimeSchema = z.iso.time({ precision: -1 })

// Time zone libraries read `formatToParts`, whose parts Hermes mislabels on iOS.
const clockFormat = new Intl.DateTimeFormat('en-AU', {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: TIME_ZONE,
})

/** Adelaide is under 12 hours ahead of UTC, so a 12-hour clock serves as well as a 24-hour one. */
const offsetOfStep = memoize((step: number) => {
  const utcMs = step * OFFSET_STEP_MS
  const [hours = 0, minutes = 0] = clockFormat.format(utcMs).split(/\D/).map(Number)
  const ms = (hours * HOUR_MS + minutes * MINUTE_MS - (utcMs % DAY_MS) + DAY_MS) % (DAY_MS / 2)
  return { ms, text: `+${new Date(ms).toISOString().slice(11, 16)}` }
}, REMEMBERED)

const offsetAt = (ms: number) => offsetOfStep(Math.floor(ms / OFFSET_STEP_MS))

const dateOfEpochDay = memoize(
  (day: number) => new Date(day * DAY_MS).toISOString().slice(0, 10),
  REMEMBERED,
)

export const twoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`)

/** Days since 1970-01-01. */
const epochDayOf = memoize((date: string) => Date.parse(date) / DAY_MS, REMEMBERED)

export const addDays = (date: string, days: number) => dateOfEpochDay(epochDayOf(date) + days)

/** 0 is Sunday. */
export const weekdayOf = (date: string) => new Date(date).getUTCDay()

/** The date in Adelaide at an instant, as "YYYY-MM-DD". */
export const adelaideDate = (ms: number) =>
  dateOfEpochDay(Math.floor((ms + offsetAt(ms).ms) / DAY_MS))

/** What a clock in Adelaide shows at an instant, as "HH:mm". */
export const clockTime = (ms: number) => {
  const minutes = Math.floor(((ms + offsetAt(ms).ms) % DAY_MS) / MINUTE_MS)
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`
}

/**
 * The epoch milliseconds at which Adelaide's clocks show `time` ("HH:mm" or "HH:mm:ss") on `date`.
 * A time that a clock change skips moves an hour on, and one that it repeats means the first.
 */
export const adelaideInstant = (date: string, time: string) => {
  const wallMs = Date.parse(`${date}T${time}Z`)
  const [before, after] = [offsetAt(wallMs - DAY_MS).ms, offsetAt(wallMs + DAY_MS).ms]
  return wallMs - ([before, after].find((ms) => offsetAt(wallMs - ms).ms === ms) ?? before)
}

/** The epoch seconds that GTFS times count from: noon minus 12 hours, which is not midnight when clocks change. */
export const serviceDayStartSec = memoize(
  (date: string) => secFromMs(adelaideInstant(date, '12:00')) - DAY_SEC / 2,
  REMEMBERED,
)

/** Epoch seconds as an ISO string in Adelaide time, such as "2027-04-04T08:00:00+09:30". */
export const isoFromSec = (sec: number) => {
  const whole = Math.floor(sec)
  const ms = whole * 1000
  return `${adelaideDate(ms)}T${clockTime(ms)}:${twoDigits(whole % 60)}${offsetAt(ms).text}`
}

export const secFromMs = (ms: number) => Math.floor(ms / 1000)

export const secFromIso = (iso: string) => secFromMs(Date.parse(iso))

/** What a rider gets by subtracting two times as a clock shows them. */
export const clockMinutesBetween = (fromSec: number, toSec: number) =>
  Math.floor(toSec / 60) - Math.floor(fromSec / 60)
