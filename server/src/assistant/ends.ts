import { type Phrase, phrasesOf } from './phrases'
import { GLUE } from './sentence'
import { isNamingWord } from './vocabulary'
import { TIME } from './when'

export type PlaceTests = {
  /** Some place answers to the text. */
  isPlace: (text: string) => boolean
  /** The text is enough, with no other word, to be taken for a place. */
  isSurelyPlace: (text: string) => boolean
}

/** What the words before a phrase say of it. The first pattern that fits decides. */
const LEADS = {
  from: /\b(?:from|between|apart are|out of|origin(?: is)?|(?:leav|depart|start)\w*(?: at| in)?|get on at)$/,
  // "Need to" leads to a verb more often than to a place.
  maybeTo: /\b(?:(?:needs?|wants?|have|has|got|like|love|how|trying|hoping|prefer|ok) to|for)$/,
  to: /\b(?:to|into|towards?|reach|visit\w*|destination(?: is)?|(?:arrive|arriving|be|get off) (?:at|in)|(?:far|away|close|kms?|ks|kilomet\w+|walk) (?:is|are)|wheres|where is)$/,
  riderAt:
    /\b(?:im|i am|we are|were|landed|landing|land|arrived|staying|live|living|stuck|waiting|standing|currently)(?: \w+)? (?:at|in|on|near|by)$/,
  at: /\b(?:at|in|on|near)$/,
  thing: /\b(?:an?|any|some)$/,
  via: /\b(?:via|through|avoid\w*|not)$/,
}

type Lead = keyof typeof LEADS | 'none'

const NOT_PLACES = new Set<Lead>(['maybeTo', 'thing'])

type Mention = Omit<Phrase, 'before'> & { lead: Lead }

const ASKS_THE_WAY =
  /\b(?:(?:get|getting|go|going) there|from|route|way|directions|far|fastest|quickest|walking|transfers)\b/
const VEHICLE = /\b(?:bus|buses|trains?|trams?)\b/

/** What may stand between the two places of "Norwood to Glenelg". */
const ONWARD = new RegExp(
  `^(?:(?:,|at|by|on|the|${TIME}|bus|train|tram|direct|down|up|over|out|back|across|through|going|heading) )*(?:to|into|towards)\\b`,
)

const leadOf = ({ before }: Phrase): Lead => {
  const words = before.replace(/(?: (?:the|our|nearest|closest))+$/, '')
  const [lead] = Object.entries(LEADS).find(([, cue]) => cue.test(words)) ?? ['none']
  return lead as Lead
}

const FROM_HERE = /\b(?:from (?:here|my|where|current|me)|(?:here|location) to)\b/
const AT_A_VENUE = /^(?:at|in|on)(?: the)?$/

/** Drops stray words from one side of a phrase that is no place, where that leaves a sure one. */
const trimmed = (text: string, side: 'start' | 'end', { isPlace, isSurelyPlace }: PlaceTests) => {
  if (isPlace(text)) return text
  const words = text.split(' ')
  while (words.length > 1 && !isNamingWord((side === 'start' ? words.shift() : words.pop())!)) {
    if (!words.every(isNamingWord) && isSurelyPlace(words.join(' '))) return words.join(' ')
  }
  return text
}

/** Each phrase with its lead. In "to the footy at Adelaide Oval", the oval takes the footy's part. */
const mentionsOf = (sentence: string, tests: PlaceTests): Mention[] => {
  const mentions: Mention[] = []
  for (const phrase of phrasesOf(sentence, tests.isPlace)) {
    const lead = leadOf(phrase)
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
    } else if (tests.isPlace(text) && !tests.isSurelyPlace(last.text)) {
      Object.assign(last, { text, after: phrase.after })
    }
  }
  return mentions
}

/**
 * The origin and destination of a sentence, each '' when unsaid. Grammar finds them, so an unknown
 * place is still reported. Place search only settles what grammar leaves open.
 */
export const endsOf = (sentence: string, tests: PlaceTests) => {
  const mentions = mentionsOf(sentence, tests)
  const ledBy = (...leads: Lead[]) => mentions.filter(({ lead }) => leads.includes(lead))
  const sure = (some: Mention[]) => some.find(({ text }) => tests.isSurelyPlace(text))
  const likeliest = (some: Mention[]) =>
    sure(some) ?? some.find(({ text }) => tests.isPlace(text)) ?? some.at(-1)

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

  const isTrip = origin !== undefined || ASKS_THE_WAY.test(sentence) || VEHICLE.test(sentence)
  if (isTrip) destination ??= sure(ledBy('maybeTo'))

  if (destination) {
    if (!FROM_HERE.test(sentence)) origin ??= sure(ledBy('at'))
  } else if (origin || ASKS_THE_WAY.test(sentence)) {
    const first = mentions.find(({ text }) =>
      sentence.replaceAll(GLUE, ' ').startsWith(`${text} from`),
    )
    destination = sure(ledBy('at', 'none')) ?? first
  } else if (mentions.length === 1) {
    destination = sure(ledBy('none'))
  }
  return { origin: origin?.text ?? '', destination: destination?.text ?? '' }
}
