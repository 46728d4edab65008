/** The first of these that an item has says what sort of venue it is. */
const VENUE_KEYS = [
  'amenity',
  'shop',
  'tourism',
  'leisure',
  'healthcare',
  'craft',
  'historic',
] as const

export const PLACE_TAGS = [
  ...VENUE_KEYS,
  'office',
  'club',
  'building',
  'aeroway',
  'natural',
  'landuse',
  'name',
  'alt_name',
  'short_name',
  'loc_name',
  'brand',
  'place',
  'boundary',
  'admin_level',
  'public_transport',
  'railway',
  'addr:housenumber',
  'addr:street',
  'addr:suburb',
] as const

export type PlaceTags = Partial<Record<(typeof PLACE_TAGS)[number], string>>

const SUBURBS = new Set(['city', 'town', 'village', 'suburb', 'hamlet'])

export const isSuburb = ({ name, place = '' }: PlaceTags) => Boolean(name) && SUBURBS.has(place)

/** Australian suburbs are at level 9, and in older extracts at 10. */
export const isSuburbBoundary = ({ boundary, admin_level: level }: PlaceTags) =>
  boundary === 'administrative' && (level === '9' || level === '10')

const valuesOf = (tag = '') =>
  tag
    .split(';')
    .map((value) => value.trim())
    .filter(Boolean)

/** Null for what is no venue. Stops and stations are none, since the feed's have boards. */
export const venueKindOf = (tags: PlaceTags): string | null => {
  if (!tags.name || tags.public_transport || tags.railway || tags.building === 'train_station')
    return null
  const key = VENUE_KEYS.find((each) => tags[each] && tags[each] !== 'no')
  if (key) return tags[key] === 'yes' ? key : (valuesOf(tags[key])[0] ?? key)
  if (tags.aeroway === 'aerodrome') return tags.aeroway
  if (tags.natural === 'beach') return tags.natural
  if (tags.landuse === 'cemetery' || tags.landuse === 'recreation_ground') return tags.landuse
  if (tags.landuse === 'retail') return 'shops'
  return (['office', 'club', 'building'] as const).find((each) => tags[each]) ?? null
}

export const otherNamesOf = (tags: PlaceTags) =>
  [tags.alt_name, tags.short_name, tags.loc_name, tags.brand]
    .flatMap((tag) => valuesOf(tag))
    .filter((name) => name !== tags.name)

/** "9 Wattle Street" for each of an item's house numbers, less any unit. */
export const addressesOf = ({ 'addr:housenumber': numbers, 'addr:street': street }: PlaceTags) => {
  if (!numbers || !street) return []
  return valuesOf(numbers.replaceAll(',', ';'))
    .map((number) => number.replaceAll(/^.*\/|\s/g, '').toUpperCase())
    .filter((number) => /^\d[\dA-Z-]{0,12}$/.test(number))
    .map((number) => `${number} ${street}`)
}
