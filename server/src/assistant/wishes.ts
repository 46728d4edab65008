import type { Priority } from '@halfpast/contract/plan'

import { anyOf, cue, gap, says } from './cues'
import { namesAMode } from './modes'

const WALKING = anyOf('walk, walks, walking, walker, on foot, (?:my|the) (?:feet|legs)')
const CHANGING = anyOf(`transfer\\w*, chang(?:e|es|ing|eovers?), interchanges, connections?,
  connecting, swap\\w*, switch\\w*, on and off`)
const EFFORT = `(?:${WALKING}|${CHANGING})`
const DIRECT = anyOf('direct, directly, straight (?:through|thru), in one (?:go|hit|trip)')
const VEHICLES = anyOf('bus, buses, trains?, trams?, rides?, seat, vehicles?, services?, legs?')
const LESS = anyOf(`least, less, min, minim\\w+, short\\w*, little, hardly, barely, no, not, zero,
  avoid\\w*, without, cant, cannot, dont, doesnt, hates?, limit\\w*, reduc\\w+, low\\w*, unable,
  struggles?, trouble, cut down, save, small\\w*`)

const UNCONCERNED = anyOf(`(?:dont|doesnt|do not|wouldnt) (?:really )?(?:mind|care|matter|worry),
  not (?:too )?(?:fussed|bothered|worried), no (?:matter|problem|issue), regardless, even if`)
const WILLING = anyOf(`(?:happy|fine|ok|okay) (?:to|with), willing to, any (?:number|amount) of,
  i can(?! only| barely| hardly), (?:i|we) (?:like|love|enjoy), (?:matters more|more important) than`)
const NO_TROUBLE = anyOf(`fine, ok, okay, alright, (?:dont|doesnt) (?:matter|bother|worry),
  (?:no|(?:not|isnt|arent) an?) (?:problem|issue|worries|drama|big deal)`)

const DOES_NOT_MIND = cue(
  `${UNCONCERNED}${gap(5)}${EFFORT}(?: (?:or|and) ${EFFORT})?`,
  `${WILLING}(?! ${LESS})${gap(3)}${EFFORT}`,
  `(?:\\w+ )?${EFFORT}${gap(2)}${NO_TROUBLE}`,
  `${anyOf('rather, sooner')}${gap(1)}${EFFORT}(?=${gap(3)}than)`,
  `${anyOf('(?:dont|doesnt|no) (?:need|have to)')}${gap(2)}${DIRECT}`,
)

const NO_WISH = cue(
  `${anyOf('how (?:long|many)')}(?: (?!${LESS})[^\\s,]+)*? ${EFFORT}`,
  anyOf('change of plans?, direct (?:me|us)'),
)

const LESS_WALKING = cue(`${LESS}(?! ${CHANGING})${gap(4)}${WALKING}`)

const PRIORITY_CUES: [Priority, RegExp][] = [
  ['less_walking', LESS_WALKING],
  [
    'fewer_transfers',
    cue(
      CHANGING,
      DIRECT,
      `${anyOf('one, 1, single, same, few, fewer, fewest, least, less, number of')}[ -]${VEHICLES}`,
      `${LESS}${gap(3)}${anyOf('two, three, multiple, several')} ${VEHICLES}`,
    ),
  ],
]

/** Walking is brought up to ask for less of it, unless it is the journey: "can I walk to the zoo". */
const ANY_WALKING = cue(`${WALKING}(?! ${anyOf('to(?! a minimum), from, there, it, directions')})`)

const SPEED = cue(anyOf('fastest, quickest, soonest, asap'))
const AILING = anyOf('bad, sore, crook, dodgy, broke, broken, sprained, twisted, injured, hurts?')
const LIMB = anyOf('(?:knee|hip|leg|ankle)s?, foot, feet')
const HARD_TO_WALK = cue(
  anyOf('wheelchair, crutches, mobility, door to door, (?:fewest|fewer|least|less) steps'),
  `${AILING}${gap(1)}${LIMB}`,
  `${LIMB}${gap(2)}${AILING}`,
)

const DISTANCE = cue(
  anyOf(`how (?:far|close), distance, (?<!walk |walking )far (?:away|from), crow flies,
    is (?:it|that) a long way, how long (?:of |is )?(?:a|the) walk`),
  `(?:^is|\\bis it)${gap(3)}far\\b`,
  anyOf('(?<!\\d )(?:kms?|ks|kilomet(?:re|er)s), how many (?:k|met(?:re|er)s|miles)'),
)
const NO_DISTANCE = cue(
  `${LESS} (?:the )?(?:walk|walking) distance`,
  `${UNCONCERNED}${gap(2)}(?:far|distance)`,
)

const WALKS_ALL_THE_WAY = cue(
  `(?<!(?:matter|care|mind) )${anyOf('how (?:long|far|many (?:mins|minutes|kms?))')}${gap(6)}${anyOf('walk, walking, on foot')}`,
  anyOf(`(?:can|could|should) (?:i|we|you) (?:just )?walk, (?:want to|wanna|going to|gonna) walk (?:to|from|there),
    walkable, (?:far|time) to walk, walk(?:ing)? (?:time|distance|directions|route), (?:on|by) foot`),
  '^walk(?:ing)?(?: me)? (?:to|from|home)\\b',
  '\\bhow long\\b.* (?:walking|to walk|if (?:i|we) walk)(?: \\W)*$',
)

export const asksToWalk = (sentence: string): boolean =>
  says(sentence.replaceAll(DOES_NOT_MIND, ','), WALKS_ALL_THE_WAY) &&
  !says(sentence, LESS_WALKING) &&
  !namesAMode(sentence)

export const wantsDistanceIn = (sentence: string): boolean =>
  asksToWalk(sentence) || says(sentence.replaceAll(NO_DISTANCE, ','), DISTANCE)

/** Of two wishes, the one that is said first. Null when none is said. */
export const priorityIn = (sentence: string): Priority | null => {
  const wishes = sentence.replaceAll(DOES_NOT_MIND, ',').replaceAll(NO_WISH, ',')
  const [first] = PRIORITY_CUES.filter(([, pattern]) => says(wishes, pattern)).toSorted(
    ([, a], [, b]) => wishes.search(a) - wishes.search(b),
  )
  if (first) return first[0]
  if (says(wishes, ANY_WALKING) && !wantsDistanceIn(sentence)) return 'less_walking'
  if (says(wishes, SPEED)) return 'fastest'
  return says(wishes, HARD_TO_WALK) ? 'less_walking' : null
}
