/** The points that each sort of place gets in a search for being well known. A whole name earns 40. */
export const FAME = {
  landmark: 40,
  servedSuburb: 36,
  station: 32,
  interchange: 30,
  suburb: 26,
  tramStop: 24,
  majorVenue: 18,
  localVenue: 10,
  street: 6,
  venue: 5,
} as const

const MAJOR_VENUES = new Set(
  `aerodrome arts_centre attraction beach casino cinema college conference_centre hospital mall
  marketplace museum stadium theatre theme_park university zoo`.split(/\s+/),
)

const LOCAL_VENUES = new Set(
  `cemetery community_centre courthouse golf_course hotel library police pub school sports_centre
  supermarket swimming_pool townhall`.split(/\s+/),
)

/** For a `kind` of the places file, which names venues as OpenStreetMap does. */
export const fameOfVenue = (kind: string): number => {
  if (MAJOR_VENUES.has(kind)) return FAME.majorVenue
  return LOCAL_VENUES.has(kind) ? FAME.localVenue : FAME.venue
}
