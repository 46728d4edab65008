import type { ModeFilter, Priority } from '@halfpast/contract/plan'

const anyOf = (words: string) =>
  `\\b(?:${words
    .trim()
    .split(/\s*,\s*/)
    .join('|')})\\b`

/** Up to `count` words, within one clause. */
const gap = (count: number) => `(?: (?!but\\b)[\\w']+){0,${count}}? `

const pattern = (...alternatives: string[]) => new RegExp(alternatives.join('|'), 'g')

const WALKING = anyOf('walk, walks, walking, on foot')
const CHANGING = anyOf(
  'transfer\\w*, chang(?:e|es|ing|eovers?), connections?, swap\\w*, switch\\w*',
)
const EFFORT = `(?:${WALKING}|${CHANGING})`
const LESS = anyOf(`least, less, min, minim\\w+, short\\w*, little, hardly, barely, no, not, zero,
  avoid\\w*, without, cant, cannot, dont, doesnt, hates?, limit\\w*, reduc\\w+, low\\w*, unable,
  struggles?, trouble, cut down, save, small\\w*`)

const DOES_NOT_MIND = pattern(
  `${anyOf('dont (?:mind|care), doesnt matter, not (?:fussed|bothered|worried), no matter, regardless, even if')}${gap(5)}${EFFORT}(?: (?:or|and) ${EFFORT})?`,
  `${anyOf('happy (?:to|with), (?:fine|ok|okay) (?:to|with), willing to, i can, any number of')}${gap(3)}${EFFORT}`,
  `(?:\\w+ )?${EFFORT}${gap(2)}${anyOf('fine, ok, okay, alright, no (?:problem|worries|drama), (?:dont|doesnt) (?:matter|bother)')}`,
)

const LESS_WALKING = pattern(`${LESS}(?! ${CHANGING})${gap(4)}${WALKING}`)

/** Walking is brought up to ask for less of it, unless it is the journey: "can I walk to the zoo". */
const ANY_WALKING = pattern(`${WALKING}(?! ${anyOf('to, from, there, it, directions')})`)

const FEWER_TRANSFERS = pattern(
  CHANGING,
  anyOf('direct, directly, straight (?:through|thru), non-?stop, one go'),
  anyOf('(?:one|1|single|same|fewest|fewer) (?:bus|buses|trains?|tram|rides?|seat|vehicle|legs?)'),
)

const PRIORITY_CUES: [Priority, RegExp][] = [
  ['less_walking', LESS_WALKING],
  ['fewer_transfers', FEWER_TRANSFERS],
]

const SPEED = pattern(anyOf('fastest, quickest, soonest, asap'))
const HARD_TO_WALK = pattern(
  anyOf(
    'wheelchair, crutches, mobility, (?:bad|sore|crook|dodgy) (?:knee|hip|leg|ankle|foot|feet)s?',
  ),
)

const DISTANCE = pattern(
  anyOf('how (?:far|close), distance, far (?:away|from), is it far, how long a walk'),
  anyOf('(?<!\\d )(?:kms?|ks|kilomet(?:re|er)s), how many (?:k|met(?:re|er)s|miles)'),
)
const LESS_DISTANCE = pattern(`${LESS} (?:the )?(?:walk|walking) distance`)

const NO_WISH = pattern(
  `${anyOf('how (?:long|many)')}(?: (?!${LESS})[^\\s,]+)*? ${EFFORT}`,
  anyOf('change of plans?'),
)

const says = (sentence: string, cue: RegExp) => sentence.search(cue) >= 0

export const wantsDistanceIn = (sentence: string): boolean =>
  says(sentence.replaceAll(LESS_DISTANCE, ','), DISTANCE)

/** Of two wishes, the one that is said first. */
export const priorityIn = (sentence: string): Priority => {
  const wishes = sentence.replaceAll(DOES_NOT_MIND, ',').replaceAll(NO_WISH, ',')
  const [first] = PRIORITY_CUES.filter(([, cue]) => says(wishes, cue)).toSorted(
    ([, a], [, b]) => wishes.search(a) - wishes.search(b),
  )
  if (first) return first[0]
  if (says(wishes, ANY_WALKING) && !wantsDistanceIn(sentence)) return 'less_walking'
  return says(wishes, HARD_TO_WALK) && !says(wishes, SPEED) ? 'less_walking' : 'fastest'
}

const MODE = /\b(?:(bus)(?:s?es)?|(tram)s?|trains?|rail)\b/g

const REFUSED_BEFORE = new RegExp(
  `${anyOf(`no, not, non, never, avoid\\w*, without, except, excluding, anything but, than,
    instead of, over, skip\\w*, hates?, sick o[fn], cbf, dont, cant, wont`)}(?: ${anyOf(`want, wanna, like, to, take,
    taking, catch, catching, use, using, get, getting, go, going, put, me, stand, do, on, by, a, the, any`)})* $`,
)

const REFUSED_AFTER = new RegExp(
  `^ ${anyOf('(?:arent|isnt|(?:are |is )?not) running, (?:are|is) (?:down|out|off|cancelled|closed|on strike), makes? me')}`,
)

/** One mode when only that is asked for, or only the other is refused. */
export const modeFilterIn = (sentence: string): ModeFilter => {
  const asked = new Set<string>()
  const refused = new Set<string>()
  for (const { 0: word, 1: bus, 2: tram, index } of sentence.matchAll(MODE)) {
    const before = sentence.slice(0, index)
    if (/\b(?:missed|off) (?:the|my|a) $/.test(before)) continue
    const isRefused =
      REFUSED_BEFORE.test(before) || REFUSED_AFTER.test(sentence.slice(index + word.length))
    const modes = isRefused ? refused : asked
    modes.add(bus ?? tram ?? 'train')
  }

  if (/\b(?:faster|quicker|slower|better) than\b/.test(sentence)) return 'both'
  const left = (asked.size > 0 ? [...asked] : ['bus', 'train']).filter((mode) => !refused.has(mode))
  const only = left.length === 1 && left[0]
  return only === 'bus' || only === 'train' ? only : 'both'
}
