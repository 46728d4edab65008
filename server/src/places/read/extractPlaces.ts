import type { LatLon } from '@halfpast/contract/geo'
import { inRegion } from '@halfpast/contract/region'

import { scannerOf } from '../../streets/extract'
import { GrowingArray } from '../../timetable/gtfs/columns'
import { indexInSorted } from '../../util/sorted'
import type { PlaceRow } from '../gazetteer'
import { type Boundary, middleOf } from './localities'
import {
  addressesOf,
  isSuburb,
  isSuburbBoundary,
  otherNamesOf,
  PLACE_TAGS,
  type PlaceTags,
  venueKindOf,
} from './osmTags'

type Unplaced = Omit<PlaceRow, keyof LatLon>

/** Enough of an outline to find its middle. */
const OUTLINE_NODES = 8

const rowsOf = (tags: PlaceTags = {}): Unplaced[] => {
  const { name = '', 'addr:suburb': locality = '' } = tags
  if (isSuburb(tags)) return [{ name, kind: 'suburb', locality: name }]
  const addresses = addressesOf(tags).map((address) => ({
    name: address,
    kind: 'address',
    locality,
  }))
  const kind = venueKindOf(tags)
  return kind ? [{ name, kind, locality, otherNames: otherNamesOf(tags) }, ...addresses] : addresses
}

const someOf = (refs: number[]) =>
  refs.filter((_, i) => i % Math.ceil(refs.length / OUTLINE_NODES) === 0)

/**
 * The suburbs, venues and addresses of an OpenStreetMap extract, and the suburbs' boundaries. Of
 * what lies beyond the region only towns are kept, so that a rider is told that they are outside.
 */
export const readExtractPlaces = async (file: string) => {
  const scan = scannerOf(file, PLACE_TAGS)
  const rows: PlaceRow[] = []
  const place = (unplaced: Unplaced[], { lat, lon }: LatLon) => {
    for (const row of unplaced) {
      if (row.kind === 'suburb' || inRegion({ lat, lon }))
        rows.push(Object.assign(row, { lat, lon }))
    }
  }

  const relations: { tags: PlaceTags; ways: number[] }[] = []
  const refsOfMember = new Map<number, number[]>()
  await scan('relation', ({ tags, members }) => {
    if (!tags || !(isSuburbBoundary(tags) || rowsOf(tags).length > 0)) return
    const ways = members.filter(({ type }) => type === 'way').map(({ ref }) => ref)
    for (const way of ways) refsOfMember.set(way, [])
    relations.push({ tags, ways })
  })

  const outlines: { unplaced: Unplaced[]; refs: number[] }[] = []
  const wanted = new GrowingArray<Float64Array>(Float64Array)
  const want = (refs: number[]) => {
    for (const id of refs) wanted.push(id)
    return refs
  }
  await scan('way', ({ id, tags, refs }) => {
    if (refsOfMember.has(id)) refsOfMember.set(id, want(refs))
    const unplaced = rowsOf(tags)
    if (unplaced.length > 0) outlines.push({ unplaced, refs: want(someOf(refs)) })
  })

  const ids = wanted.filled().sort()
  const [lats, lons] = [new Float64Array(ids.length).fill(NaN), new Float64Array(ids.length)]
  await scan('node', (node) => {
    if (node.tags) place(rowsOf(node.tags), node)
    const at = indexInSorted(ids, node.id)
    if (at >= 0) [lats[at], lons[at]] = [node.lat, node.lon]
  })
  // An extract that was cut to a box lacks some nodes and ways.
  const pointsOf = (refs: number[]) =>
    refs
      .map((id) => indexInSorted(ids, id))
      .map((at) => ({ lat: lats[at]!, lon: lons[at]! }))
      .filter(({ lat }) => !Number.isNaN(lat))

  // A suburb's own point is where its people are, and the middle of its outline may not be.
  const pointed = new Set(rows.filter(({ kind }) => kind === 'suburb').map(({ name }) => name))
  const placeAmong = (unplaced: Unplaced[], points: LatLon[]) => {
    const fresh = unplaced.filter(({ kind, name }) => kind !== 'suburb' || !pointed.has(name))
    if (points.length > 0) place(fresh, middleOf(points))
  }
  for (const { unplaced, refs } of outlines) placeAmong(unplaced, pointsOf(refs))

  const boundaries: Boundary[] = []
  for (const { tags, ways } of relations) {
    const refs = ways.map((way) => refsOfMember.get(way)!)
    const lines = refs.map(pointsOf)
    const points = lines.flat()
    placeAmong(rowsOf(isSuburbBoundary(tags) ? { ...tags, place: 'suburb' } : tags), points)
    const isWhole = lines.every(({ length }, i) => length > 0 && length === refs[i]!.length)
    if (tags.name && isSuburbBoundary(tags) && isWhole && points.some(inRegion))
      boundaries.push({ name: tags.name, lines })
  }
  return { rows, boundaries }
}
