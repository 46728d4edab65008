import type { LatLon } from '@halfpast/contract/geo'
import type { FoundPlace } from '@halfpast/contract/places'
import { CITY_CENTRE, inRegion } from '@halfpast/contract/region'
import { termsOf } from '@halfpast/contract/words'

import type { Timetable } from '../timetable/timetable'
import type { Gazetteer } from './gazetteer'
import { hasName } from './match'
import { nameAt } from './nameAt'
import { networkPlacesOf } from './networkPlaces'
import { type Hit, searchPlaces, tablesOf } from './search'
import { vocabularyOf } from './spelling'

export type Places = {
  search: (text: string, near?: LatLon | null) => Hit[]
  /** Whether the text is, spelt right, the whole name of a place. */
  isName: (text: string) => boolean
  nameAt: (point: LatLon) => FoundPlace
}

type PlacesOptions = {
  timetable: { current: () => Timetable; onSwap: (listener: (next: Timetable) => void) => unknown }
  gazetteer: Gazetteer | null
}

export const createPlaces = ({ timetable, gazetteer }: PlacesOptions): Places => {
  // Indexes are built ahead, so that no rider's first search waits for them.
  if (gazetteer) vocabularyOf(gazetteer.table)
  timetable.onSwap((next) => void vocabularyOf(networkPlacesOf(next)))

  const sources = () => ({ network: networkPlacesOf(timetable.current()), gazetteer })
  return {
    search: (text, near) =>
      searchPlaces(sources(), text, near && inRegion(near) ? near : CITY_CENTRE),
    isName: (text) => tablesOf(sources()).some((table) => hasName(table, termsOf(text))),
    nameAt: (point) => nameAt(sources(), point),
  }
}
