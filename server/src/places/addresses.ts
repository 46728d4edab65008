import type { FoundPlace } from '@halfpast/contract/places'
import { inCity } from '@halfpast/contract/region'

import { UNITS_PER_DEGREE } from '../streets/graph'
import type { Gazetteer } from './gazetteer'
import { type Hit, hitsIn, type Sources } from './hits'
import { matchTable, nameKeyOf, type Query } from './match'
import { Fit } from './spelling'
import { detailOf, placeAt } from './table'

/** A unit, which is dropped, then a house number or a range of them, then the street. */
const ADDRESS =
  /^\s*(?:(?:unit|flat|apt|apartment|shop|suite|level|u)\s*\d+[a-z]?\s*[,/\s]\s*|\d+[a-z]?\s*\/\s*)?(\d{1,5}[a-z]?)(?:\s*-\s*\d+[a-z]?)?[\s,]+(\p{L}.*)/iu

// Points added to the street's score.
const LISTED_POINTS = 16
const NEIGHBOUR_POINTS = 4
const NO_SUCH_NUMBER_POINTS = -12
/** For a landmark such as Rundle Mall that is typed after a house number. */
const NUMBERED_LANDMARK_POINTS = -14

/** A number that is not listed is placed at a neighbour at most this many numbers away. */
const NEIGHBOUR_GAP = 12

export const splitAddress = (text: string) => {
  const [, number, street] = ADDRESS.exec(text) ?? []
  return number && street ? { number: number.toUpperCase(), street } : null
}

export const houseAt = (gazetteer: Gazetteer, street: number, house: number): FoundPlace => {
  const { name, detail } = placeAt(gazetteer.table, street)
  return {
    name: `${gazetteer.numbers[gazetteer.houseNumber[house]!]} ${name}`,
    lat: gazetteer.houseLat[house]! / UNITS_PER_DEGREE,
    lon: gazetteer.houseLon[house]! / UNITS_PER_DEGREE,
    stopId: null,
    kind: 'address',
    detail,
  }
}

/** How many numbers lie between a listed number or range and the wanted one: -1 for the very same. */
const gapBetween = (listed: string, wanted: string) => {
  if (listed === wanted) return -1
  const number = Number.parseInt(wanted)
  const low = Number.parseInt(listed)
  const high = Number.parseInt(listed.slice(listed.indexOf('-') + 1)) || low
  const acrossTheStreet = (number - low) % 2 !== 0
  return Math.max(low - number, number - high, 0) + (acrossTheStreet ? 4 : 0)
}

/** The best that can be said of a number in a street, and the points that it earns. */
const addressIn = (gazetteer: Gazetteer, street: number, number: string) => {
  const { houseFirst, houseNumber, numbers, table } = gazetteer
  let nearest = -1
  let leastGap = Infinity
  for (let house = houseFirst[street]!; house < houseFirst[street + 1]!; house++) {
    const gap = gapBetween(numbers[houseNumber[house]!]!, number)
    if (gap < leastGap) [nearest, leastGap] = [house, gap]
  }

  if (leastGap <= 0) return { place: houseAt(gazetteer, street, nearest), points: LISTED_POINTS }
  const whole = placeAt(table, street)
  // A city street is likely to have the number, though the file lists none in it.
  if (nearest < 0) return { place: whole, points: inCity(whole) ? LISTED_POINTS : NEIGHBOUR_POINTS }
  if (leastGap > NEIGHBOUR_GAP) return { place: whole, points: NO_SUCH_NUMBER_POINTS }
  const place = {
    ...houseAt(gazetteer, street, nearest),
    name: `${number} ${whole.name}`,
    detail: detailOf('Approximate', whole.detail),
  }
  return { place, points: NEIGHBOUR_POINTS }
}

/** A house number in each street that the query's words may mean. */
export const addressHits = (
  { network, gazetteer }: Sources,
  query: Query,
  number: string,
): Hit[] => {
  const landmarks = hitsIn(network, { ...query, kind: 'landmark' }, NUMBERED_LANDMARK_POINTS)
  const wellKnownStreets = landmarks.filter(
    ({ coverage, worstFit }) => coverage === 1 && worstFit === Fit.exact,
  )
  if (!gazetteer) return wellKnownStreets

  const { table } = gazetteer
  const houses = matchTable(table, { ...query, kind: 'street' }).map(
    ({ entry, score, coverage, worstFit }): Hit => {
      const { place, points } = addressIn(gazetteer, table.entryPlace[entry]!, number)
      const street = nameKeyOf(table, entry)
      return {
        score: score + points,
        coverage,
        worstFit,
        place,
        nameKey: place.kind === 'street' ? street : place.name,
        streetKey: points === NO_SUCH_NUMBER_POINTS ? null : street,
      }
    },
  )
  return [...wellKnownStreets, ...houses]
}
