import type { WayFacts } from './ways'

export const TAGS_READ = [
  'highway',
  'name',
  'foot',
  'access',
  'motorroad',
  'bridge',
  'tunnel',
  'railway',
  'public_transport',
  'man_made',
] as const

export type Tags = Partial<Record<(typeof TAGS_READ)[number], string>>

const FOOTPATHS = new Set(['footway', 'path', 'cycleway', 'pedestrian'])

const OTHER_WALKABLE = new Set([
  ...['trunk', 'primary', 'secondary', 'tertiary'].flatMap((road) => [road, `${road}_link`]),
  'unclassified',
  'residential',
  'living_street',
  'service',
  'road',
  'track',
  'bridleway',
  'steps',
  'corridor',
  'elevator',
  'platform',
])

const OPEN = new Set(['yes', 'designated', 'permissive', 'destination'])
const CLOSED = new Set(['no', 'private', 'permit', 'military'])
const UNBUILT = new Set(['construction', 'proposed', 'abandoned'])

export const factsOf = ({ name, highway = '', bridge = 'no', tunnel = 'no' }: Tags): WayFacts => ({
  name,
  stairs: highway === 'steps',
  footpath: FOOTPATHS.has(highway),
  offGround: bridge !== 'no' || tunnel !== 'no',
})

/** Whether the public may walk along an OpenStreetMap way. Motorways and the O-Bahn are left out. */
export const isWalkable = (tags: Tags): boolean => {
  const { highway = '', foot = '', access = '' } = tags
  if (CLOSED.has(foot) || UNBUILT.has(highway)) return false
  if (OPEN.has(foot) && highway !== '') return true
  if (CLOSED.has(access) || tags.motorroad === 'yes') return false
  return (
    FOOTPATHS.has(highway) ||
    OTHER_WALKABLE.has(highway) ||
    tags.public_transport === 'platform' ||
    tags.railway === 'platform' ||
    tags.man_made === 'pier'
  )
}
