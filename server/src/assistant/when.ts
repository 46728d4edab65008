import type { AskedTime } from '@halfpast/contract/assistant'
import {
  addDays,
  adelaideDate,
  adelaideInstant,
  clockTime,
  isoFromSec,
  MINUTE_MS,
  secFromMs,
} from '@halfpast/contract/time'
import { GB, type ParsedComponents } from 'chrono-node/en'

import { GLUE } from './sentence'
import { mayBeName } from './vocabulary'

/** Stands in a sentence where a time was. */
export const TIME = '~'

const DAY_PARTS = { morning: 8, afternoon: 14, evening: 18, tonight: 19, night: 19 }
const DAY_PART = /\b(morning|afternoon|evening|tonight|night)\b/
const TODAYS_PART = /\bthis (?:morning|afternoon|evening)\b/
const HOUR_OF_A_BARE_DAY = 9
/** Each day's services end before this hour, and the next day's start after it. */
const QUIET_HOUR = 4
/** With no am or pm, an earlier hour than this is in the afternoon. */
const EARLIEST_LIKELY_HOUR = 6

const WEEKDAY = /^(?:mon|tues?|wed(?:nes)?|thur?s?|fri|sat(?:ur)?|sun)(?:day)?$/
const ARRIVAL =
  /\b(?:by|for|(?<!leave |leaving )before|no later than)(?: about| around)? $|\b(?:arriv\w+|be (?:at|in|there)|get(?:ting)? (?:there|in)|starts?|appointment|flight|meeting|class|exam|interview)\b(?!.*\b(?:leav|depart))/

const MINUTES_PAST = { half: ':30', quarter: ':15' }

/** Rewrites the hours that chrono would miss, and hides the house numbers that it would take for hours. */
const withPlainHours = (sentence: string) =>
  sentence
    .replaceAll(
      /\b(half|quarter) past (\d\d?)/g,
      (_, part: 'half' | 'quarter', hour: string) => hour + MINUTES_PAST[part],
    )
    .replaceAll(/\b(\d\d?)\.([0-5]\d)/g, '$1:$2')
    .replaceAll(/(?<=\d(?:[ap]m)?)[ -]?(?:ish|oclock)\b/g, '')
    .replaceAll(
      /\b(at|by|before|after|around|about|for|from) (\d\d?)([0-5]\d)?(?= (?:the )?(\S+)|$)/g,
      (
        whole,
        lead: string,
        hour: string,
        minutes: string | undefined,
        next: string | undefined,
      ) => {
        if (next && mayBeName(next) && !WEEKDAY.test(next)) return whole + GLUE
        return Number(hour) < 24 && lead !== 'for' ? `${lead} ${hour}:${minutes ?? '00'}` : whole
      },
    )

const twoDigits = (value: number | null) => String(value ?? 0).padStart(2, '0')

const dateOf = (parts: ParsedComponents) =>
  `${parts.get('year')}-${twoDigits(parts.get('month'))}-${twoDigits(parts.get('day'))}`

const instantOn = (date: string, hour: number, minute: number | null = 0) =>
  adelaideInstant(date, `${twoDigits(hour)}:${twoDigits(minute)}`)

const namesADay = (parts: ParsedComponents) => parts.isCertain('day') || parts.isCertain('weekday')

/** The hours of the day that a clock time may mean, the earlier first. */
const hoursMeant = (text: string, hour: number, dayPart: string | undefined) => {
  if (hour > 12 || /\d ?[ap]m\b|\b0\d:|noon\b(?<!afternoon)|midday|midnight/.test(text))
    return [hour]
  if (dayPart) return [dayPart === 'morning' ? hour : (hour % 12) + 12]
  return [hour, hour + 12].filter((meant) => meant >= EARLIEST_LIKELY_HOUR && meant < 24)
}

/** Takes the time out of a sentence. It is null when none is said, or when it has already come. */
export const takeTime = (
  sentence: string,
  nowMs: number,
): { time: AskedTime | null; rest: string } => {
  const text = withPlainHours(sentence)
  const today = adelaideDate(nowMs)
  const timezone = Math.ceil((Date.parse(`${today}T${clockTime(nowMs)}Z`) - nowMs) / MINUTE_MS)
  const phrases = GB.parse(
    text,
    { instant: new Date(nowMs), timezone },
    { forwardDate: true },
  ).filter(
    ({ start }) => (namesADay(start) || start.isCertain('hour')) && /^20\d\d-/.test(dateOf(start)),
  )
  const rest = phrases.reduceRight(
    (left, { index, text: said }) =>
      `${left.slice(0, index)} ${TIME} ${left.slice(index + said.length)}`,
    text,
  )

  const day = phrases.find(({ start }) => namesADay(start))
  const clock = phrases.find(({ start, text: said }) => start.isCertain('hour') && said !== 'now')
  const soon = TODAYS_PART.test(text) ? [today] : [today, addDays(today, 1)]
  const dates = day ? [dateOf(day.start)] : soon
  const dayPart = DAY_PART.exec(text)?.[1] as keyof typeof DAY_PARTS | undefined
  const edge = /\b(first|earliest|last) (?:bus|train|tram|service)\b/.exec(text)?.[1]
  const lastService = edge === 'last' && !clock && !/\bmissed\b/.test(text)

  const instantsOn = (date: string): number[] => {
    if (clock?.start.tags().has('result/relativeDateAndTime')) return [clock.date().getTime()]
    if (clock) {
      const hours = hoursMeant(clock.text, clock.start.get('hour')!, dayPart)
      const night = date === today && clock.text.includes('midnight') ? addDays(date, 1) : date
      return hours.map((hour) => instantOn(night, hour, clock.start.get('minute')))
    }
    if (lastService)
      return [instantOn(date, QUIET_HOUR), instantOn(addDays(date, 1), QUIET_HOUR)].slice(
        date === today ? 0 : 1,
      )
    if (!day && !dayPart) return []
    if (edge) return [instantOn(date, QUIET_HOUR)]
    if (dayPart) return [instantOn(date, DAY_PARTS[dayPart])]
    return date === today ? [] : [instantOn(date, HOUR_OF_A_BARE_DAY)]
  }

  const ms = dates.flatMap(instantsOn).find((instant) => instant > nowMs)
  const arriveBy = lastService || (!!clock && ARRIVAL.test(text.slice(0, clock.index)))
  return { time: ms === undefined ? null : { at: isoFromSec(secFromMs(ms)), arriveBy }, rest }
}
