import { nextCall } from '@halfpast/server/live/read'
import { NONE } from '@halfpast/server/timetable/timetable'
import { routeOfTrip } from '@halfpast/server/timetable/trips'
import { beforeAll, describe, expect, test } from 'vitest'

import { replayer } from '../../bench/replay/replay'
import { simulateFeeds } from '../../dev/simulator/feeds'
import { printedTrip } from '../live/printed'
import { secOf } from '../support/realtime'
import { realTimetable } from '../support/realTimetable'

const dataDir = process.env.REAL_DATA_DIR

describe.skipIf(!dataDir)(
  'simulated trains on the real timetable (skipped without REAL_DATA_DIR)',
  () => {
    let timetable
    beforeAll(async () => {
      const whole = await realTimetable(dataDir)
      const service = whole.trips.service.map((own, trip) =>
        routeOfTrip(whole, trip).mode === 'train' ? own : NONE,
      )
      timetable = { ...whole, trips: { ...whole.trips, service } }
    })

    test('a backwards time does not bring Adelaide to Mawson Lakes', async () => {
      const sec = secOf('2027-02-09 07:57')
      const live = await replayer(timetable)(sec, simulateFeeds(timetable, sec))

      expect(printedTrip(live, '1086136')).toContain('100435 08:00:05 6665 08:17:05')
    })

    test('through a morning peak, no hop ahead takes under half its timetabled time', async () => {
      const take = replayer(timetable)
      const shares = []
      for (let sec = secOf('2027-02-10 07:00'); sec < secOf('2027-02-10 09:00'); sec += 45) {
        const { snapshot } = await take(sec, simulateFeeds(timetable, sec))
        for (const times of snapshot.runs.values()) {
          const { arrivals, departures, scheduledArrivals, scheduledDepartures } = times
          for (let call = nextCall(times, sec) + 1; call < arrivals.length; call++) {
            const dueSec = scheduledArrivals[call] - scheduledDepartures[call - 1]
            shares.push((arrivals[call] - departures[call - 1]) / dueSec)
          }
        }
      }

      expect(shares.length).toBeGreaterThan(50_000)
      expect(shares.filter((share) => share < 0.5)).toEqual([])
    })
  },
)
