import { EVENT } from './events'
import { GLUE } from './sentence'
import { isNamingWord, mayBeName } from './vocabulary'

const HOURS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ')
const WEEKDAY = /^(?:mon|tues?|wed(?:nes)?|thur?s?|fri|sat(?:ur)?|sun)(?:day)?$/

const SPELT_HOUR = new RegExp(
  `(?<=\\b(?:at|by|before|after|around|past|quarter to) )(?:${HOURS.join('|')})\\b`,
  'g',
)
const BARE_NUMBER =
  /\b(at|by|before|after|around|about|from) (\d\d?)((?:[0-5]\d)?)(?:$| (?=(?:the )?(\S+)))/g

const HOUR_OF_EVENT = new RegExp(`(?<=\\b(?:an?|my|our) )(1?\\d)([0-5]\\d)?(?= ${EVENT})`, 'g')

/** "At 9 tomorrow" is a time, and "at 9 Wattle Street" is not. */
const bareNumber = (whole: string, lead: string, hour: string, minutes: string, next = '') => {
  if (mayBeName(next) && !WEEKDAY.test(next)) return `${whole.trimEnd()}${GLUE} `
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
    .replaceAll(SPELT_HOUR, (word) => String(HOURS.indexOf(word) + 1))
    .replaceAll(/\bhalf past (\d\d?)/g, '$1:30')
    .replaceAll(/\bquarter past (\d\d?)/g, '$1:15')
    .replaceAll(/\bquarter to (\d\d?)/g, (_, hour: string) => `${Number(hour) - 1 || 12}:45`)
    .replaceAll(/\b(\d\d?)\.([0-5]\d)/g, '$1:$2')
    .replaceAll(/(?<=\d(?:[ap]m)?)[ -]?(?:ish|oclock)\b/g, '')
    .replaceAll(HOUR_OF_EVENT, (_, hour: string, minutes = '00') => `${hour}:${minutes}`)
    .replaceAll(BARE_NUMBER, bareNumber)
