import { isRide } from '@halfpast/contract/plan'
import { advance } from '@halfpast/server/live/advance'
import { withFeed } from '@halfpast/server/live/decode/feeds'
import { noServiceAlert, type LiveView } from '@halfpast/server/live/read'
import { trainsBetween } from '@halfpast/server/trains/between'
import { lineDiagram } from '@halfpast/server/trains/diagram'
import bindings from 'gtfs-realtime-bindings'
import protobuf from 'protobufjs'
import { expect, test } from 'vitest'

import { encodeFeed } from '../../dev/simulator/feeds'
import { replyOn } from '../planner/planOn'
import { timetableOf } from '../support/network'
import { secOf } from '../support/realtime'
import { boardNow, timeOf, tripNow } from './printed'

const { NO_SERVICE, DETOUR, STOP_MOVED, ACCESSIBILITY_ISSUE } =
  bindings.transit_realtime.Alert.Effect

const timetable = timetableOf(
  `station M
   stop M1 parent=M
   stop M2 parent=M
   route GAWC train
          A      M1     G
     out  08:00  08:10  08:20  direction=0
     late 09:00  09:10  09:20  direction=0
          G      M2     A
     in   08:00  08:10  08:20  direction=1
   route 100
          X      Y
     bus  08:00  08:10
   route 1000
            X      Z
     coach  08:00  09:10`,
  { 'routes.txt': 'route_id,agency_id,route_type\nGAWC,metro,2\n100,metro,3\n1000,coaches,701' },
)
const nowSec = secOf('07:55')

const english = (text: string) => ({ translation: [{ text, language: 'en' }] })
const fromBytes = async (bytes: Uint8Array) =>
  advance(null, timetable, await withFeed({}, 'alerts', bytes, nowSec), nowSec)
const withAlerts = (...alerts: object[]) =>
  fromBytes(
    encodeFeed(
      nowSec,
      alerts.map((alert) => ({ alert: { headerText: english('No services today'), ...alert } })),
    ),
  )

/** The boards on which an alert stands out, and the trips, line and pair that show it. */
const shownOn = (live: LiveView) =>
  [
    ...['A', 'M1', 'M2', 'X', 'Z'].filter((id) => boardNow(live, id).alerts.length > 0),
    ...['out', 'late', 'in', 'bus', 'coach'].filter((id) => tripNow(live, id).alerts.length > 0),
    ...lineDiagram({ ...live, nowSec }, 'gawler').alerts.map(() => 'line'),
    ...trainsBetween({ ...live, nowSec }, 'A', 'G').alerts.map(() => 'pair'),
  ].join(' ')

test.each([
  [{ agencyId: 'metro' }, 'A M1 M2 X out late in bus line pair'],
  [{ agencyId: 'other' }, ''],
  [{ routeType: 2 }, 'A M1 M2 out late in line pair'],
  [{ routeType: 3 }, 'X Z bus coach'],
  [{ routeType: 0 }, ''],
  [{ agencyId: 'metro', routeType: 3 }, 'X bus'],
  [{ routeId: 'GAWC' }, 'out late in line pair'],
  [{ routeId: 'GAWC', directionId: 0 }, 'out late line pair'],
  [{ trip: { tripId: 'late' } }, 'late line pair'],
  [{ trip: { tripId: 'bus', startDate: '20270303' } }, ''],
  [{ trip: { tripId: 'gone', routeId: '100' } }, ''],
  [{ trip: { routeId: '100' } }, 'bus'],
  [{ stopId: 'M' }, 'M1 M2 out late in line'],
  [{ stopId: 'M2' }, 'M2 in line'],
  [{ routeId: '100', stopId: 'X' }, 'X bus'],
  [{ agencyId: 'metro', stopId: 'nowhere' }, ''],
  [{}, ''],
])('an alert about %j is shown on "%s"', async (selector, screens) => {
  expect(shownOn(await withAlerts({ informedEntity: [selector] }))).toBe(screens)
})

test("one selector's route is not mixed with another's stop", async () => {
  const informedEntity = [
    { routeId: '100', stopId: 'Y' },
    { routeId: '1000', stopId: 'X' },
  ]
  const { stops } = tripNow(await withAlerts({ informedEntity, effect: NO_SERVICE }), 'bus')

  expect(stops.map(({ disrupted }) => disrupted)).toEqual([false, true])
})

test.each([
  [{ routeId: 'GAWC' }, 'A M1 M2 out late in line pair', true],
  [{ routeId: 'GAWC', directionId: 1 }, 'A M2 in line pair', false],
  [{ routeId: 'GAWC', stopId: 'M1' }, 'M1 out late line', false],
])('NO_SERVICE for %j stands out on "%s"', async (selector, screens, closesRoute) => {
  const live = await withAlerts({
    informedEntity: [selector],
    effect: NO_SERVICE,
    activePeriod: [{ end: secOf('09:00') }, { start: secOf('20:00'), end: secOf('22:00') }],
  })
  const isClosed = (time: string) =>
    noServiceAlert(live, { routeIds: ['GAWC'], atSec: secOf(time) }) !== undefined

  expect(shownOn(live)).toBe(screens)
  expect(['08:00', '12:00', '21:00'].map(isClosed)).toEqual([closesRoute, false, closesRoute])
})

test.each([
  [NO_SERVICE, { routeId: '100' }, 'closure'],
  [NO_SERVICE, { stopId: 'X' }, 'stop_closed'],
  [DETOUR, { routeId: '100' }, 'detour'],
  [STOP_MOVED, { stopId: 'X' }, 'stop_moved'],
  [ACCESSIBILITY_ISSUE, { stopId: 'M' }, 'notice'],
])('effect %i on %j is a %s, whatever the title', async (effect, selector, kind) => {
  const headerText = english('Rail station lift closed')
  const { snapshot } = await withAlerts({ effect, headerText, informedEntity: [selector] })

  expect(snapshot.alerts).toMatchObject([{ kind }])
})

test.each([
  [{ routeIds: ['100'], effect: NO_SERVICE }, true],
  [{ about: [{ agencyId: 'metro' }] }, true],
  [{ about: [{ routeType: 2 }], effect: NO_SERVICE }, false],
  [{ routeIds: ['100'], effect: NO_SERVICE, from: '20:00' }, false],
])('a planned ride is warned of %j: %s', async (alert, isWarned) => {
  const live = { at: '07:55', alerts: [{ header: 'No services today', ...alert }] }
  const { itineraries } = await replyOn('route 100\n X Y\n 08:00 08:10', 'X to Y at 07:55', {
    live,
  })
  const [ride] = itineraries[0]!.legs.filter(isRide)

  expect(ride!.warnings.some(({ header }) => header === 'No services today')).toBe(isWarned)
})

test('two alerts with the same words about different stops are both kept', async () => {
  const live = await withAlerts(...['X', 'Z'].map((stopId) => ({ informedEntity: [{ stopId }] })))

  expect(live.snapshot.alerts.map(({ stopIds }) => stopIds)).toEqual([['X'], ['Z']])
})

test('English comes first, then the text with no language, and plain text keeps its lines', async () => {
  const other = { text: 'Chiuso', language: 'it' }
  const { snapshot } = await withAlerts({
    headerText: { translation: [other, { text: 'Bare' }, { text: 'Closed', language: 'EN-AU' }] },
    descriptionText: { translation: [other, { text: 'Waits < 5 min\nTrams & buses run' }] },
  })

  expect(snapshot.alerts).toMatchObject([
    { header: 'Closed', body: 'Waits < 5 min\nTrams & buses run' },
  ])
})

test('an impact period says when an alert is in force', async () => {
  const Message = protobuf
    .parse(
      `message Message { optional bytes header = 1; repeated Entity entity = 2; }
       message Entity { optional string id = 1; optional Alert alert = 5; }
       message Alert { repeated Range impact = 3; optional bytes header = 10; }
       message Range { optional uint64 start = 1; optional uint64 end = 2; }`,
    )
    .root.lookupType('Message')
  const { FeedHeader, TranslatedString } = bindings.transit_realtime
  const alert = {
    impact: [{ start: secOf('20:00'), end: secOf('22:00') }],
    header: TranslatedString.encode(english('Tonight')).finish(),
  }
  const header = FeedHeader.encode({ gtfsRealtimeVersion: '2.0' }).finish()
  const live = await fromBytes(Message.encode({ header, entity: [{ id: '1', alert }] }).finish())

  expect(
    live.snapshot.alerts.map(({ active, activeFrom }) => [active, timeOf(activeFrom)]),
  ).toEqual([[false, '20:00']])
})
