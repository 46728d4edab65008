import type { End } from '@halfpast/contract/assistant'

import { anyOf, cue, says } from './cues'
import { EVENT, isEvent } from './events'
import { type Lead, leadOf } from './leads'
import { namesAMode } from './modes'
import { isBareSort, type Phrase, phrasesOf } from './phrases'
import { GLUE } from './sentence'
import { isNamingWord } from './vocabulary'
import { TIME } from './when'

type PlaceTests = {
  /** Some place answers to the text. */
  isPlace: (text: string) => boolean
  /** The text is enough, with no other word, to be taken for a place. */
  isSurelyPlace: (text: string) => boolean
}

const NOT_PLACES = new Set<Lead>(['flight', 'maybeTo', 'thing', 'verb'])

type Mention = Omit<Phrase, 'before'> & { lead: Lead }

const ASKS_THE_WAY = cue(
  anyOf(`(?:get|getting|go|going)(?: me| us)? there, from, route, way, directions, far, fastest,
    quickest, walking, transfers, appointment, appt, interview, start work, (?:get|getting|go|going) to`),
)
const TIMED_EVENT = cue(`${TIME}.*${EVENT}`, `${EVENT}.*${TIME}`)
const GOES_HOME = cue(anyOf('(?:get|go|going|head\\w*|me|us|bus|train|tram|way) home'))

/** What may stand between the two places of "Norwood to Glenelg". */
const ONWARD = new RegExp(
  `^(?:(?:,|at|by|on|the|${TIME}|bus|train|tram|direct|down|up|over|out|back|across|through|going|heading) )*(?:to|into|towards)\\b`,
)

const FROM_HERE = /\b(?:from (?:here|my|where|current|me)|(?:here|location) to)\b/
const NAMES_A_LINE = /^(?:train |rail |tram )?line\b/
const AT_A_VENUE = /^(?:at|in|on)(?: the)?$/

/** Drops stray words from one side of a phrase that is no place, where that leaves a sure one. */
const trimmed = (text: string, side: 'start' | 'end', { isPlace, isSurelyPlace }: PlaceTests) => {
  if (isPlace(text)) return text
  const words = text.split(' ')
  while (words.length > 1 && !isNamingWord((side === 'start' ? words.shift() : words.pop())!)) {
    const left = words.join(' ')
    if ((words.length > 1 || !isNamingWord(left)) && isSurelyPlace(left)) return left
  }
  return text
}

/** Each phrase with its lead. In "to the footy at Adelaide Oval", the oval takes the footy's part. */
const mentionsOf = (sentence: string, tests: PlaceTests): Mention[] => {
  const mentions: Mention[] = []
  for (const phrase of phrasesOf(sentence, tests.isPlace)) {
    if (NAMES_A_LINE.test(phrase.after)) continue
    const lead = leadOf(phrase.before)
    const last = mentions.at(-1)
    let { text } = phrase
    if (lead !== 'none') text = trimmed(text, 'end', tests)
    else if (/^(?:to|from)\b/.test(phrase.after)) text = trimmed(text, 'start', tests)

    if (
      !last ||
      last.lead === 'none' ||
      NOT_PLACES.has(last.lead) ||
      !AT_A_VENUE.test(phrase.before)
    ) {
      mentions.push({ text, lead, after: phrase.after })
    } else if (
      tests.isPlace(text) &&
      (isEvent(last.text) || isBareSort(last.text) || !tests.isSurelyPlace(last.text))
    ) {
      Object.assign(last, { text, after: phrase.after })
    }
  }
  return mentions
}

/**
 * The origin and destination of a sentence, each '' when unsaid. Grammar finds them, so an unknown
 * place is still reported. Place search only settles what grammar leaves open. A name
 * on its own is the destination, unless the assistant has just `asked` for an end.
 */
export const endsOf = (sentence: string, tests: PlaceTests, asked?: End) => {
  const mentions = mentionsOf(sentence, tests)
  const ledBy = (...leads: Lead[]) => mentions.filter(({ lead }) => leads.includes(lead))
  const sure = (some: Mention[]) => some.find(({ text }) => tests.isSurelyPlace(text))
  const known = (some: Mention[]) => some.find(({ text }) => tests.isPlace(text))
  const likeliest = (some: Mention[]) => sure(some) ?? known(some) ?? some.at(-1)

  let destination = likeliest(ledBy('to'))
  let origin = likeliest(ledBy('from'))
  const opener = destination && mentions[mentions.indexOf(destination) - 1]
  if (opener && ONWARD.test(opener.after)) origin ??= sure([opener])
  const rider = likeliest(ledBy('riderAt'))
  // "Collecting the kids from Unley, I'm in Hove" is a trip to Unley.
  if (rider && origin && !destination) [origin, destination] = [rider, origin]
  origin ??= rider
  if (opener && /^to(?: the)?$/.test(opener.after) && !NOT_PLACES.has(opener.lead))
    origin ??= opener

  const answer =
    asked &&
    (origin || destination ? sure : likeliest)(
      ledBy('none', 'at').filter((mention) => mention !== origin),
    )
  if (answer) {
    const ends = { origin: origin?.text ?? '', destination: destination?.text ?? '' }
    return { ...ends, [asked]: ends[asked] || answer.text }
  }

  const needsDestination = origin !== undefined || says(sentence, TIMED_EVENT)
  const isTrip = needsDestination || says(sentence, ASKS_THE_WAY)
  if (isTrip || namesAMode(sentence)) destination ??= sure(ledBy('maybeTo'))

  if (destination) {
    if (!FROM_HERE.test(sentence)) origin ??= sure(ledBy('at'))
  } else if (says(sentence, GOES_HOME)) {
    origin ??= sure(ledBy('at', 'none'))
  } else if (isTrip) {
    const first = mentions.find(({ text }) =>
      sentence.replaceAll(GLUE, ' ').startsWith(`${text} from`),
    )
    destination =
      sure(ledBy('at', 'none')) ?? first ?? (needsDestination ? known(ledBy('at')) : undefined)
  } else if (mentions.length === 1) {
    destination = sure(ledBy('none'))
  }
  return { origin: origin?.text ?? '', destination: destination?.text ?? '' }
}
