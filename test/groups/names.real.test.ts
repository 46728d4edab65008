import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { refuseOffensivePost } from '@halfpast/server/accounts/wordFilter'
import { parse } from 'csv-parse/sync'
import { beforeAll, describe, expect, test } from 'vitest'

import { placesOn } from '../places/support'
import { realTimetable } from '../support/realTimetable'

const data = process.env.REAL_DATA_DIR

const isRefused = (text) => {
  try {
    refuseOffensivePost(text)
    return false
  } catch {
    return true
  }
}

describe.skipIf(!data)('on the real timetable and places', () => {
  let timetable
  beforeAll(async () => {
    timetable = await realTimetable(data)
  })

  test('a post may name any place, and any stop, street or suburb in either case', async () => {
    const places = parse(await readFile(join(data, 'places.csv')), {
      columns: true,
      on_record: (place) => (place.kind === 'address' ? null : place),
    })
    const inEitherCase = [
      ...timetable.stops,
      ...places.filter(({ kind }) => ['street', 'suburb'].includes(kind)),
    ]
    const texts = [
      ...[...timetable.stops, ...places].map(({ name }) => name),
      ...inEitherCase.flatMap(({ name }) => [name.toLowerCase(), name.toUpperCase()]),
    ]
    expect(texts.length).toBeGreaterThan(100_000)
    expect([...new Set(texts)].filter(isRefused)).toEqual([])
  })

  test('a search for a suburb gives its public routes before any school bus', async () => {
    const { routesMatching } = placesOn(timetable)
    for (const suburb of ['Modbury', 'Norwood', 'Marion', 'Elizabeth']) {
      const isReserved = routesMatching(suburb).map((route) =>
        ['school', 'industrial'].includes(timetable.routes.find(({ id }) => id === route.id).kind),
      )
      expect(isReserved.slice(0, 5)).not.toContain(true)
      expect(isReserved).toEqual(isReserved.toSorted((a, b) => a - b))
    }
  })
})
