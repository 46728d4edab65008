import type { ModeFilter } from '@halfpast/contract/plan'

import { anyOf, cue, gap, says } from './cues'

const MODE = /\b(?:(bus(?:s?es)?|o-?bahn)|(tram)s?|trains?|rail)\b/g

const REFUSAL = anyOf(`no, not, non, never, neither, avoid\\w*, without, except, exclud\\w+, minus,
  (?:any|every)thing but, (?:apart|away) from, than, instead of, over, skip\\w*, forget, ditch,
  ignore, leave out, steer clear, (?:keep|stay)(?: me| us)? off, hates?, dislikes?, \\w*sick o[fn],
  (?:tired|scared|afraid) of, fed up with, refuse, cbf, dont, doesnt, cant, cannot, wont`)
/** What may stand between a refusal and its mode: "don't want to catch the train". */
const FILLER = anyOf(`want, wanna, like, feel, fancy, keen, fan, big, really, to, have, having,
  take, taking, catch, catching, use, using, ride, riding, get, getting, go, going, travel, be, put,
  give, show, make, include, me, us, stand, do, on, by, of, for, an?, the, any, more, replacement,
  (?:bus|buses|trains?|trams?) n?or`)
const REFUSED_BEFORE = cue(
  `${REFUSAL}(?: ${FILLER})* $`,
  `\\bprefer${gap(2)}(?:bus|buses|trains?) to (?:the |a )?$`,
)

const OUT_OF_SERVICE = anyOf(`(?:arent|isnt|not) (?:running|working|an option), cancell?ed, closed,
  suspended, (?:on )?strike, broke\\w*, never (?:came|showed), didnt (?:come|show)`)
const DISLIKED = anyOf('too \\w+, sucks?, makes? me, awful, terrible, unreliable, no good')
const REFUSED_AFTER = cue(
  `^ (?:(?:is|are|was|were|got|has|have|been|all) )*(?:${OUT_OF_SERVICE}|${DISLIKED})`,
  '^ (?:is|are) (?:down|out|off)\\b',
  '^-free',
)

/** A mode that is part of the rider's story, and not of the wish. */
const IN_PASSING = cue(`${anyOf('missed, off, (?:usually|normally) \\w+')} (?:the|my|our|a) $`)
const COMPARES = cue(anyOf('(?:faster|quicker|slower|(?<!like (?:the )?\\w+ )better) than'))

export const namesAMode = (sentence: string) => says(sentence, MODE)

const ANY_MODE = cue(anyOf('any mode, all modes, either'))

/** One mode when only that is asked for, or only the other is refused. Null when modes go unsaid. */
export const modeFilterIn = (sentence: string): ModeFilter | null => {
  if (!namesAMode(sentence)) return says(sentence, ANY_MODE) ? 'both' : null
  if (says(sentence, COMPARES)) return 'both'

  const asked = new Set<string>()
  const refused = new Set<string>()
  for (const { 0: word, 1: bus, 2: tram, index } of sentence.matchAll(MODE)) {
    const mode = bus ? 'bus' : (tram ?? 'train')
    const [before, after] = [sentence.slice(0, index), sentence.slice(index + word.length)]
    if (says(before, REFUSED_BEFORE) || says(after, REFUSED_AFTER)) refused.add(mode)
    else if (!says(before, IN_PASSING)) asked.add(mode)
  }

  const left = (asked.size > 0 ? [...asked] : ['bus', 'train']).filter((mode) => !refused.has(mode))
  const only = left.length === 1 && left[0]
  return only === 'bus' || only === 'train' ? only : 'both'
}
