import { MAX_CHOICES } from '@halfpast/contract/assistant'
import { metersBetween } from '@halfpast/contract/geo'
import type { FoundPlace, PlaceKind } from '@halfpast/contract/places'
import { inRegion } from '@halfpast/contract/region'

import type { Hit } from '../places/hits'
import { Fit } from '../places/spelling'
import { isEvent } from './events'

/** A place that scores within this of the best might be the one meant. */
const DOUBT_POINTS = 10
const MOST_OF_A_NAME = 0.6
/** Places this near each other give the same journey, so the choice is not worth a question. */
const SAME_SPOT_METERS = 400

/** A street is listed once for each suburb that it crosses. */
const SAME_STREET_METERS = 1500

const isSameSpot = (a: FoundPlace, b: FoundPlace) =>
  metersBetween(a, b) <= (a.name === b.name ? SAME_STREET_METERS : SAME_SPOT_METERS)

const isWholeName = ({ coverage, worstFit }: Hit) => coverage === 1 && worstFit === Fit.exact

/** A search box may offer a loose match. An answer needs every word right, or most of a name. */
export const isPlausible = ({ place, coverage, worstFit }: Hit) =>
  coverage >= MOST_OF_A_NAME || (worstFit === Fit.exact && inRegion(place))

const COMMON_KINDS = new Set<PlaceKind>(['venue', 'street', 'stop'])

const SOMEONES_HOUSE =
  /^(?:mum|dad|nan|nanna|nonna|pop|gran|grandma|grandpa|friend|sister|brother|parent)'?s?$/
const HALF_A_NAME = 0.5
const TELLING_WORD_LENGTH = 7

/** One everyday word is no shop or street that only resembles it: "the party" is neither Party Hire nor Parry Street. */
export const mayAnswerTo = (phrase: string, { place, worstFit, coverage, isNextDoor }: Hit) => {
  // By its sort alone, or by half its name: "city low" is no shop with "Low" in its name.
  // "The pandas at the zoo" is the zoo.
  if (isNextDoor)
    return (
      !phrase.includes(' at the ') &&
      worstFit === Fit.exact &&
      (coverage === 0 || coverage >= HALF_A_NAME)
    )
  if (!COMMON_KINDS.has(place.kind) || phrase.includes(' ')) return true
  if (isEvent(phrase) || SOMEONES_HOUSE.test(phrase)) return false
  return worstFit === Fit.exact || phrase.length >= TELLING_WORD_LENGTH
}

/** Almost any word is the name of some shop, street or stop, so those must be named in more than one. */
export const isConvincing = ({ place, coverage, worstFit, nameKey }: Hit) => {
  if (COMMON_KINDS.has(place.kind)) return coverage === 1 && nameKey.includes(' ')
  if (worstFit === Fit.exact) return coverage >= MOST_OF_A_NAME
  // One slip turns many a short word into a suburb: "home" into Hove.
  return coverage === 1 && worstFit === Fit.oneTypo && nameKey.length > 6
}

/** The one place that is meant, or the few that might be. */
export const choicesOf = (hits: Hit[]): FoundPlace[] => {
  const plausible = hits.filter(isPlausible)
  const named = plausible.filter((hit) => isWholeName(hit) && isConvincing(hit))
  const rivals = named.length > 0 ? named : plausible

  const choices: FoundPlace[] = []
  for (const { place, score } of rivals) {
    if (score < rivals[0]!.score - DOUBT_POINTS) break
    if (!choices.some((other) => isSameSpot(place, other))) choices.push(place)
  }
  return choices.slice(0, MAX_CHOICES)
}
