import { twoDigits } from '@halfpast/contract/time'

import { EVENT } from './events'
import { GLUE } from './sentence'
import { isNamingWord, mayBeName } from './vocabulary'

const HOURS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ')
const WEEKDAY = /^(?:mon|tues?|wed(?:nes)?|thur?s?|fri|sat(?:ur)?|sun)(?:day)?$/

const SPELT_HOUR = new RegExp(
  `(?<=\\b(?:at|by|before|after|around|past|quarter to) )(?:${HOURS.join('|')})\\b`,
  'g',
)
const MINUTES: Record<string, number> = { five: 5, ten: 10, twenty: 20, twentyfive: 25 }
const MINUTES_FROM_HOUR = new RegExp(
  `(?<=\\b(?:at|by|before|after|around|about) )(five|ten|twenty(?:.five)?|[12]?\\d)(?: min\\w*)? (past|to) (1?\\d(?![\\d:.])|(?:${HOURS.join('|')})\\b)(?=\\S*(?: (\\S+))?)`,
  'g',
)
const BARE_NUMBER =
  /\b(at|by|before|after|around|about|from) (\d\d?)((?:[0-5]\d)?)(?:$| (?=(?:the )?(\S+)))/g

const HOUR_OF_EVENT = new RegExp(`(?<=\\b(?:an?|my|our) )(1?\\d)([0-5]\\d)?(?= ${EVENT})`, 'g')

/** "At 9 tomorrow" is a time, and "at 9 Wattle Street" is not. */
const mayBeStreet = (next: string) => mayBeName(next) && !WEEKDAY.test(next)

const hourBefore = (hour: number) => hour - 1 || 12

const minutesFromHour = (whole: string, count: string, side: string, named: string, next = '') => {
  if (side === 'to' && mayBeStreet(next)) return whole
  const minutes = MINUTES[count.replace(/[^a-z]/, '')] ?? Number(count)
  const hour = HOURS.indexOf(named) + 1 || Number(named)
  return side === 'past' ? `${hour}:${twoDigits(minutes)}` : `${hourBefore(hour)}:${60 - minutes}`
}

const bareNumber = (whole: string, lead: string, hour: string, minutes: string, next = '') => {
  if (mayBeStreet(next)) return `${whole.trimEnd()}${GLUE} `
  return Number(hour) < 24 ? `${lead} ${hour}:${minutes || '00'} ` : whole
}

/** Rewrites the times that chrono would miss, and hides the addresses that it would take for times. */
export const withPlainTimes = (sentence: string) =>
  sentence
    .replaceAll(
      /\b(sun|sat|mon|march|april|may|june|august) (\S+)/g,
      (both, word: string, next: string) =>
        isNamingWord(next) && !/\d/.test(next) ? word + GLUE + next : both,
    )
    .replaceAll(MINUTES_FROM_HOUR, minutesFromHour)
    .replaceAll(SPELT_HOUR, (word) => String(HOURS.indexOf(word) + 1))
    .replaceAll(/\bhalf past (\d\d?)/g, '$1:30')
    .replaceAll(/\bquarter past (\d\d?)/g, '$1:15')
    .replaceAll(/\bquarter to (\d\d?)/g, (_, hour: string) => `${hourBefore(Number(hour))}:45`)
    .replaceAll(/\b(\d\d?)\.([0-5]\d)/g, '$1:$2')
    .replaceAll(/(?<=\d(?:[ap]m)?)[ -]?(?:ish|oclock)\b/g, '')
    .replaceAll(HOUR_OF_EVENT, (_, hour: string, minutes = '00') => `${hour}:${minutes}`)
    .replaceAll(BARE_NUMBER, bareNumber)
    // Or "5pm to 9 Wattle Street" would be a span of time.
    .replaceAll(/\bto \d+(?= (\S+))/g, (whole, next: string) =>
      mayBeStreet(next) ? whole + GLUE : whole,
    )
