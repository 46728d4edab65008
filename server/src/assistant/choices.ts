import { MAX_CHOICES } from '@halfpast/contract/assistant'
import { metersBetween } from '@halfpast/contract/geo'
import type { FoundPlace } from '@halfpast/contract/places'

import type { Hit } from '../places/search'
import { Fit } from '../places/spelling'

/** A place that scores within this of the best might be the one meant. */
const DOUBT_POINTS = 10
/** Places this near each other give the same journey, so the choice is not worth a question. */
const SAME_SPOT_METERS = 400

/** A street is listed once for each suburb that it crosses. */
const SAME_STREET_METERS = 1500

const isSameSpot = (a: FoundPlace, b: FoundPlace) =>
  metersBetween(a, b) <= (a.name === b.name ? SAME_STREET_METERS : SAME_SPOT_METERS)

const isWholeName = ({ coverage, worstFit }: Hit) => coverage === 1 && worstFit === Fit.exact

/** A search box may offer a loose match. An answer needs every word right, or most of a name. */
export const isPlausible = ({ coverage, worstFit }: Hit) =>
  worstFit === Fit.exact || coverage >= 0.6

/** Almost any word is the name of some shop or street, so those must be named in more than one. */
export const isConvincing = (hit: Hit) =>
  hit.place.kind === 'venue' || hit.place.kind === 'street'
    ? hit.coverage === 1 && hit.nameKey.includes(' ')
    : hit.coverage >= (hit.worstFit === Fit.exact ? 0.6 : 1) &&
      (hit.worstFit === Fit.exact || (hit.worstFit === Fit.oneTypo && hit.nameKey.length > 6))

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
