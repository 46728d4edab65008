import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { liveOf, type LiveDescription } from '../support/realtime'
import { boardNow, tripNow } from './printed'

const timetable = timetableOf(`
  stop 4E "Stop 4 South Rd - East side" suburb="Mile End"
  stop 4W "Stop 4 South Rd - West side" suburb="Mile End"
  stop 4AE "Stop 4A South Rd - East side" suburb="Mile End"
  stop 4FAR "Stop 4 South Rd - West Side" suburb=Croydon
  stop 44 "Stop 44 South Rd - East side"
  stop OC "Stop 4 O'Connell St - West side"
  stop MT "Stop 5 Mt Barker Rd - East side"
  stop OG "Stop 17 O.G. Rd - East side"
  stop WV "Stop 61 Wynn Vale Dr - North side"
  station ML "Mawson Lakes Railway Station"
  stop ML1 "Mawson Lakes Railway Station" parent=ML
  stop GAW "Gawler Railway Station"
  route 719
        4E     4AE    44     OC     4W     4FAR
    t1  08:00  08:05  08:10  08:15  08:20  08:25
    t2  -      -      09:10  09:15  -      -
        MT     OG     WV
    t3  10:00  10:10  10:20
  route GAWC train
    ML1    GAW
    08:00  08:30`)

type Given = NonNullable<LiveDescription['alerts']>[number]

const withAlerts = (...alerts: Given[]) =>
  liveOf(timetable, {
    at: '07:55',
    alerts: alerts.map((alert) => ({ routeIds: ['719', 'GAWC'], ...alert })),
  })
const alertOf = async (alert: Given) => (await withAlerts(alert)).snapshot.alerts[0]!

test.each([
  ['Stop closure - Stop 61 Wynn Vale Drv - North Side', ['WV']],
  ['Stop closure - Stop 4 South Road - East side - From Monday 4 May', ['4E']],
  ['Stop closure - Stop 4 and 4A South Road - East side', ['4E', '4AE']],
  ['Stop closure - Stop 4 Stop 4A and Stop 44 South Rd - East Side', ['4E', '4AE', '44']],
  ['Stop closure - Stop 4 - South Rd - both sides - Mile End', ['4E', '4W']],
  ['Stop change - Stop 4 South Rd - West side - Croydon', ['4FAR']],
  ['STOP CLOSURE - STOP 4 OCONNELL ST', ['OC']],
  ['Stop change - Stop 44 South Rd - East side and Stop 4 O’Connell Street', ['44', 'OC']],
  ['Stop closure - Stop 4A South Rd - West side', []],
  ['Detour - South Road - From Monday 4 May', []],
  ['Stop closure - Stop 5 Mount Barker Road', ['MT']],
  ['Stop closure - Stop 17 OG Road', ['OG']],
  ['Lift closed at Mawson Lakes', ['ML', 'ML1']],
  ['Rail closure - Gawler Rail Line', []],
])('"%s" names %j', async (header, stopIds) => {
  expect((await alertOf({ header })).stopIds).toEqual(stopIds)
})

test('a title is matched only against the stops of its own routes', async () => {
  expect(
    (await alertOf({ header: 'Stop closure - Stop 44 South Rd', routeIds: ['GAWC'] })).stopIds,
  ).toEqual([])
})

test("a detour's text gives the stops that close, and not those to use instead", async () => {
  const { stopIds } = await alertOf({
    header: 'Detour and Stop closure - South Rd',
    body: `<p>These stops will be closed:</p><ul><li>Stop 4A South Rd - East side, go to Stop 44 South Rd</li></ul>
           <p>A temporary stop is at:</p><ul><li>Stop 4 O'Connell St</li></ul>
           <table><tr><th>Closed stop</th><th>Alternative</th></tr>
           <tr><td>Stop 4 South Rd - East side</td><td>Stop 44 South Rd</td></tr></table>`,
  })

  expect(stopIds).toEqual(['4AE', '4E'])
})

test('a closure stands out at its own stop, and is folded away elsewhere', async () => {
  const live = await withAlerts({ header: 'Stop closure - Stop 4A South Rd', routeIds: ['719'] })
  const counts = (stopId: string) => {
    const { alerts, routeAlerts } = boardNow(live, stopId)
    return [alerts.length, routeAlerts.length]
  }

  expect(['4AE', '44', 'ML'].map(counts)).toEqual([
    [1, 0],
    [0, 1],
    [0, 0],
  ])
  expect(tripNow(live, 't1').stops.filter(({ disrupted }) => disrupted)).toMatchObject([
    { stopId: '4AE' },
  ])
  expect(['t1', 't2'].map((tripId) => tripNow(live, tripId).alerts.length)).toEqual([1, 0])
})

test('HTML becomes plain text, and only web links are kept', async () => {
  const alert = await alertOf({
    header: 'Works &amp; delays - ',
    url: 'https://www.example.com/works',
    body: `<h2>Works</h2><p>See&nbsp;<a href="https://example.com/map">the <b>map</b></a> &ndash; <a href="javascript:go()">now</a>.</p>
           <script>go()</script><ul><li>One</li><li>Two</li></ul><table><tr><td>8:46</td><td>9:12</td></tr></table>`,
  })

  expect(alert).toMatchObject({
    header: 'Works & delays',
    body: 'Works\n\nSee the map – now.\n\n• One\n• Two\n\n8:46 · 9:12',
    links: [
      { text: 'the map', url: 'https://example.com/map' },
      { text: 'example.com', url: 'https://www.example.com/works' },
    ],
  })
})

test('a start is paired with its end, coming works are marked, and ended ones go', async () => {
  const { snapshot } = await withAlerts(
    { header: 'Tonight', from: '20:45', to: '23:59' },
    { header: 'Now', from: '06:00', to: '09:00' },
    { header: 'Over', from: '05:00', to: '06:00' },
  )

  expect(snapshot.alerts).toMatchObject([
    {
      header: 'Now',
      active: true,
      activeFrom: '2027-03-02T06:00:00+10:30',
      activeTo: '2027-03-02T09:00:00+10:30',
    },
    { header: 'Tonight', active: false },
  ])
})

test('an alert keeps its id when the feed renumbers it', async () => {
  const { snapshot } = await withAlerts({ header: 'Another' }, { header: 'Works' })

  expect(snapshot.alerts[1]?.id).toBe((await alertOf({ header: 'Works' })).id)
  expect(snapshot.alerts[1]?.id).not.toBe(snapshot.alerts[0]?.id)
})

test("Trip marks a stop by whether it is closed when the run is there, a line closure's too", async () => {
  const live = await withAlerts(
    { header: 'Rail closure - Mawson Lakes Station' },
    { header: 'Stop closure - Stop 4A South Rd', to: '08:00' },
    { header: 'Stop closure - Stop 44 South Rd', from: '08:00' },
  )
  const marked = (tripId: string) =>
    tripNow(live, tripId).stops.flatMap(({ disrupted, stopId }) => (disrupted ? stopId : []))

  expect(['GAWC-0800', 't1'].map(marked)).toEqual([['ML1'], ['44']])
})

test('an empty message of alerts clears them', async () => {
  const after = await withAlerts({ header: 'Works' })

  expect((await liveOf(timetable, { at: '08:05' }, { after })).snapshot.alerts).toEqual([])
})
