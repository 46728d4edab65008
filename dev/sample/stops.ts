import { bearingBetween, type LatLon } from '@halfpast/contract/geo'

import type { SampleMode, Waypoint } from './routes'

export type Direction = 'out' | 'in'
export type SampleStop = LatLon & { id: string; name: string; suburb: string; parent?: SampleStop }

const SIDES = ['North', 'East', 'South', 'West']
/** About 10 m. */
const KERB_DEGREES = 0.0001

const slugOf = (name: string) =>
  name
    .toLowerCase()
    .replace(/^stop /, '')
    .replaceAll(/\W+/g, '-')

/** Traffic keeps left, so a stop lies to the left of the way that its vehicles head. */
const kerbOf = ({ lat, lon }: LatLon, heading: number) => {
  const left = heading + 270
  return {
    lat: lat + KERB_DEGREES * Math.cos((left * Math.PI) / 180),
    lon: lon + KERB_DEGREES * Math.sin((left * Math.PI) / 180),
    side: SIDES[Math.round(left / 90) % SIDES.length]!,
  }
}

/** The stop that a vehicle uses at one point of its path, named as Adelaide Metro would name it. */
export const stopOf = (
  mode: SampleMode,
  path: Waypoint[],
  index: number,
  direction: Direction,
): SampleStop => {
  const point = path[index]!
  if (point.name === 'Adelaide') return { ...point, id: '6665', name: 'Adelaide Railway Station' }

  const heading = bearingBetween(path[index - 1] ?? point, path[index + 1] ?? point)
  const { side, ...kerb } = kerbOf(point, heading)
  const slug = slugOf(point.name) + (mode === 'tram' ? '-tram' : '')
  const stop = { ...point, ...kerb, id: `${slug}-${direction}` }
  if (mode !== 'bus') {
    const name = `${point.name} ${mode === 'tram' ? 'Tram Stop' : 'Railway Station'}`
    return { ...stop, name, parent: { ...point, id: slug, name } }
  }
  const zone = direction === 'out' ? 'Zone A' : 'Zone B'
  const isInterchange = point.name.endsWith('Interchange')
  return { ...stop, name: isInterchange ? `${zone} ${point.name}` : `${point.name} - ${side} side` }
}
