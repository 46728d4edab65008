import {
  decodePolyline,
  METERS_PER_DEGREE_LAT,
  metersBetween,
  metersPerDegreeLon,
} from '@halfpast/contract/geo'
import { walkSchema } from '@halfpast/contract/walk'
import { linkStops, stopFootpaths, stopsWithinWalk } from '@halfpast/server/streets/stopWalks'
import { walkBetween } from '@halfpast/server/streets/walk'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { streetGraphOf } from './streetGraph'

/** A point this many metres east and north of a corner. */
const at = (east, north) => ({
  lat: -35 + north / METERS_PER_DEGREE_LAT,
  lon: 138.6 + east / metersPerDegreeLon(-35),
})

/** `street('High Street', '0,0 100,0')` */
const street = (name, line, facts = {}) => ({
  name,
  points: line.split(' ').map((pair) => at(...pair.split(',').map(Number))),
  ...facts,
})

const told = ({ steps }) =>
  steps.map(({ turn, street: name, meters }) => `${turn} ${name ?? '-'} ${meters}`)

const networkOf = (graph, points) =>
  linkStops(graph, { lat: points.map(({ lat }) => lat), lon: points.map(({ lon }) => lon) })

describe('a river with one bridge', () => {
  //  North Bank  x---------+
  //  ~~~~~~~~~~~~~~~~~~~~~~|~~ Bridge
  //  South Bank  o---------+
  const graph = streetGraphOf([
    street('South Bank', '0,0 500,0'),
    street('Bridge', '500,0 500,60'),
    street('North Bank', '500,60 0,60'),
  ])

  test('is crossed at the bridge', () => {
    const walk = walkBetween(graph, at(100, 0), at(100, 60))
    expect(walk).toMatchObject({ meters: 860, approximate: false, hasStairs: false })
    expect(told(walk)).toEqual([
      'depart South Bank 400',
      'left Bridge 60',
      'left North Bank 400',
      'arrive - 0',
    ])
  })

  test('puts a stop on the far bank in reach only by the length of that walk', () => {
    const network = networkOf(graph, [at(100, 60), at(300, 0)])
    expect(stopsWithinWalk(network, at(100, 0), 859)).toEqual([{ stop: 1, meters: 200 }])
    expect(stopsWithinWalk(network, at(100, 0), 860)).toContainEqual({ stop: 0, meters: 860 })
  })

  test('is no walk at all from a stop that stands back from the street to itself', () => {
    expect(walkBetween(graph, at(100, -20), at(100, -20)).meters).toBe(0)
  })

  test.each([
    ['an end that no street covers', graph],
    ['no streets', null],
  ])('gives the straight line times 1.3 for %s', (_, streets) => {
    const [from, to] = [at(0, 0), at(0, -1000)]
    expect(walkBetween(streets, from, to)).toMatchObject({ meters: 1300, approximate: true })
    expect(stopsWithinWalk(networkOf(streets, [to]), from, 1500)).toEqual([
      { stop: 0, meters: 1300 },
    ])
  })
})

test('a road that passes over another does not join it', () => {
  const graph = streetGraphOf([
    street('Low Road', '0,0 400,0'),
    street('Overpass', '100,-100 100,100'),
    street('Ramp', '100,100 400,100 400,0'),
  ])
  expect(walkBetween(graph, at(0, 0), at(100, 100)).meters).toBe(800)
})

test('a stop on a platform that no path joins is reached from the street', () => {
  const graph = streetGraphOf([street('Long Road', '0,0 9000,0'), street(null, '100,20 150,20')])
  expect(walkBetween(graph, at(0, 0), at(120, 20))).toMatchObject({
    meters: 140,
    approximate: false,
  })
})

test.each([
  [3, 100],
  [12, 1100],
])('a footpath that stops %i m short of a street makes a walk of %i m', (gap, meters) => {
  const graph = streetGraphOf([
    street('Loop', '-50,0 0,0 500,0 500,100'),
    street('Top Road', '500,100 -50,100'),
    street(null, `0,0 0,${100 - gap}`, { footpath: true }),
  ])
  expect(walkBetween(graph, at(0, 0), at(0, 100)).meters).toBe(meters)
})

describe('directions', () => {
  test('a dog-leg across a road is not an instruction', () => {
    const graph = streetGraphOf([
      street('Elm Street', '0,0 200,0'),
      street('Main Road', '200,0 200,12'),
      street('Elm Street', '200,12 400,12'),
    ])
    expect(told(walkBetween(graph, at(0, 0), at(400, 12)))).toEqual([
      'depart Elm Street 412',
      'arrive - 0',
    ])
  })

  test('a footpath takes the name of the street beside it, and steps are reported', () => {
    const graph = streetGraphOf([
      street('Grote Street', '0,0 300,0'),
      street(null, '0,12 300,12', { footpath: true }),
      street(null, '300,12 300,0', { stairs: true }),
      street('Pitt Street', '300,0 300,-100'),
    ])
    const walk = walkBetween(graph, at(0, 12), at(300, -100))
    expect(told(walk)).toEqual(['depart Grote Street 312', 'right Pitt Street 100', 'arrive - 0'])
    expect(walk.hasStairs).toBe(true)
  })
})

describe('on random streets', () => {
  // On a circle, so that no corner lies on a street between two others.
  const corner = fc
    .nat(18)
    .map((i) => `${350 + 300 * Math.cos(i / 3)},${300 + 300 * Math.sin(i / 3)}`)
  // One line that wanders between corners is connected, and meets itself wherever it returns to one.
  const wander = fc
    .array(corner, { minLength: 2, maxLength: 30, size: 'max' })
    .filter((corners) => new Set(corners).size > 1)
  const point = fc
    .tuple(fc.integer({ min: -400, max: 900 }), fc.nat(550))
    .map((pair) => at(...pair))
  const settings = { seed: 4, numRuns: 200 }

  test('a walk between corners is as short as Floyd and Warshall find', () => {
    const property = fc.property(wander, (corners) => {
      const line = street('Wander', corners.join(' '))
      const { points } = line
      const shortest = points.map((a, i) =>
        points.map((b, j) =>
          Math.abs(i - j) === 1 || corners[i] === corners[j] ? metersBetween(a, b) : Infinity,
        ),
      )
      for (const via of points.keys()) {
        for (const row of shortest) {
          for (const to of points.keys()) row[to] = Math.min(row[to], row[via] + shortest[via][to])
        }
      }
      const graph = streetGraphOf([line])
      points.forEach((to, i) => {
        expect(Math.abs(walkBetween(graph, points[0], to).meters - shortest[0][i])).toBeLessThan(2)
      })
    })
    fc.assert(property, settings)
  })

  test('footpaths, walks either way, their lines and their steps all agree', () => {
    const property = fc.property(
      wander,
      fc.array(point, { minLength: 2, maxLength: 5 }),
      (corners, stops) => {
        const graph = streetGraphOf([street('Wander', corners.join(' '))])
        const { first, toStop, meters } = stopFootpaths(networkOf(graph, stops), 700)
        stops.slice(1).forEach((to, i) => {
          const walk = walkSchema.parse(walkBetween(graph, stops[0], to))
          const line = decodePolyline(walk.polyline)
          const drawn = line
            .slice(1)
            .reduce((sum, next, j) => sum + metersBetween(line[j], next), 0)
          const footpath = toStop.subarray(0, first[1]).indexOf(i + 1)

          expect(meters[footpath]).toBe(walk.meters <= 700 ? walk.meters : undefined)
          expect(walkBetween(graph, to, stops[0]).meters).toBe(walk.meters)
          expect(walk.steps.reduce((sum, step) => sum + step.meters, 0)).toBe(walk.meters)
          expect(Math.abs(drawn * (walk.approximate ? 1.3 : 1) - walk.meters)).toBeLessThan(8)
        })
      },
    )
    fc.assert(property, settings)
  })
})
