import type { AskedTime } from '@halfpast/contract/assistant'
import {
  addDays,
  adelaideDate,
  adelaideInstant,
  clockTime,
  isoFromSec,
  MINUTE_MS,
  twoDigits,
  secFromMs,
} from '@halfpast/contract/time'
import { GB, type ParsedResult } from 'chrono-node/en'

import { withPlainTimes } from './clockWords'
import { ARRIVE, LEAVE, roleOfTime } from './deadline'

/** Stands in a sentence where a time was. */
export const TIME = '~'

const NIGHT_HOUR = 19
const HOUR_OF_DAY_PART = new Map(
  Object.entries({
    morning: 8,
    afternoon: 14,
    evening: 18,
    tonight: NIGHT_HOUR,
    night: NIGHT_HOUR,
  }),
)
const HOUR_OF_A_BARE_DAY = 9
/** Each day's services end before this hour, and the next day's start after it. */
const QUIET_HOUR = 4
/** With no am or pm, an earlier hour than this is in the afternoon. */
const EARLIEST_LIKELY_HOUR = 6

/** Chrono takes in the "from" of "in 10 minutes from Unley". */
const LEAD_TO_A_PLACE = / from\s*$/
const PART_OF_TODAY = /\bthis (?:morning|afternoon|evening)\b/
const FIRST_SERVICE = /\b(?:first|earliest) (?:bus|train|tram|service)\b/
const LAST_SERVICE = /(?<!missed the )\blast (?:bus|train|tram|service)\b/
const HALF_OF_DAY_GIVEN = /\d ?[ap]m\b|\b(?:0\d|1[3-9]|2\d):|\b(?:noon|midday|midnight)\b/
/** Chrono takes in the word that leads to a time. */
const LEAD_TO_A_TIME = /^(?:at|from|on) /

const dateOf = ({ start }: ParsedResult) =>
  `${start.get('year')}-${twoDigits(start.get('month')!)}-${twoDigits(start.get('day')!)}`

const namesADay = ({ start }: ParsedResult) => start.isCertain('day') || start.isCertain('weekday')

const namesAnHour = ({ start }: ParsedResult) => start.isCertain('hour')

/** Chrono knows only Adelaide's present offset, so only its wall-clock parts are used, not its instants. */
const timePhrasesIn = (text: string, nowMs: number) => {
  const wallMs = Date.parse(`${adelaideDate(nowMs)}T${clockTime(nowMs)}Z`)
  const reference = { instant: new Date(nowMs), timezone: Math.ceil((wallMs - nowMs) / MINUTE_MS) }
  return GB.parse(text, reference, { forwardDate: true }).filter(
    (phrase) => (namesADay(phrase) || namesAnHour(phrase)) && /^20\d\d-/.test(dateOf(phrase)),
  )
}

/** The hour of the day for one on a clock face. A night runs on past midnight. */
const hourInPart = (partHour: number, onFace: number) => {
  const hour = onFace % 12
  const isBeforeNoon = partHour < 12 || (partHour === NIGHT_HOUR && hour < QUIET_HOUR)
  return isBeforeNoon ? hour : hour + 12
}

/** The hours of the day that a sentence may mean, the earlier first. From 24 they are after midnight. */
const hoursMeant = (text: string, clock: ParsedResult | undefined, onAnotherDay: boolean) => {
  const partHour = text
    .split(' ')
    .map((word) => HOUR_OF_DAY_PART.get(word))
    .find(Boolean)
  if (!clock) {
    if (LAST_SERVICE.test(text))
      return onAnotherDay ? [24 + QUIET_HOUR] : [QUIET_HOUR, 24 + QUIET_HOUR]
    if (FIRST_SERVICE.test(text) && (onAnotherDay || partHour)) return [QUIET_HOUR]
    if (partHour) return [partHour]
    return onAnotherDay ? [HOUR_OF_A_BARE_DAY] : []
  }

  const hour = clock.start.get('hour')!
  // Chrono itself takes "1 tonight" for 13:00.
  const isWhole = (hour > 12 && !partHour) || HALF_OF_DAY_GIVEN.test(clock.text)
  const known = isWhole ? hour : partHour && hourInPart(partHour, hour)
  if (known !== undefined) {
    const afterMidnight = known < QUIET_HOUR && text.includes('night')
    return afterMidnight ? [known, 24 + known].slice(Number(onAnotherDay)) : [known]
  }
  return [hour, hour + 12].filter((meant) => meant >= EARLIEST_LIKELY_HOUR && meant < 24)
}

const instantMeant = (
  text: string,
  phrases: ParsedResult[],
  clock: ParsedResult | undefined,
  nowMs: number,
) => {
  if (clock?.tags().has('result/relativeDateAndTime')) return clock.date().getTime()

  const today = adelaideDate(nowMs)
  const day = phrases.find(namesADay)
  const soon = PART_OF_TODAY.test(text) ? [today] : [today, addDays(today, 1)]
  const dates = day ? [dateOf(day)] : soon
  const hours = hoursMeant(text, clock, dates[0] !== today)
  const minutes = twoDigits(clock?.start.get('minute') ?? 0)
  return dates
    .flatMap((date) =>
      hours.map((hour) =>
        adelaideInstant(addDays(date, Math.floor(hour / 24)), `${twoDigits(hour % 24)}:${minutes}`),
      ),
    )
    .find((instant) => instant > nowMs)
}

/** The time of day that counts. In "leave at 7 for a 9am class", the rider's own choice beats the class's. */
const clockIn = (text: string, phrases: ParsedResult[]) => {
  const clocks = phrases.filter(namesAnHour).map((clock) => {
    const start = clock.index + (LEAD_TO_A_TIME.exec(clock.text)?.[0].length ?? 0)
    return {
      clock,
      role: roleOfTime(text.slice(0, start), text.slice(clock.index + clock.text.length)),
    }
  })
  const none = { clock: undefined, role: LAST_SERVICE.test(text) ? ARRIVE : LEAVE }
  return clocks.find(({ role }) => role.marginMin === 0) ?? clocks[0] ?? none
}

/** Takes the time out of a sentence. It is null when none is said, or when it has already come. */
export const takeTime = (
  sentence: string,
  nowMs: number,
): { time: AskedTime | null; rest: string } => {
  const text = withPlainTimes(sentence)
  const phrases = timePhrasesIn(text, nowMs).filter((phrase) => phrase.text !== 'now')
  const rest = phrases.reduceRight(
    (left, { index, text: said }) =>
      `${left.slice(0, index)} ${TIME} ${left.slice(index + said.replace(LEAD_TO_A_PLACE, '').length)}`,
    text,
  )

  const { clock, role } = clockIn(text, phrases)
  const ms = (instantMeant(text, phrases, clock, nowMs) ?? nowMs) - role.marginMin * MINUTE_MS
  return { time: ms > nowMs ? { at: isoFromSec(secFromMs(ms)), ...role } : null, rest }
}
