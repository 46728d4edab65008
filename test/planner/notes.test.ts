import { planReplySchema } from '@halfpast/contract/plan'
import bindings from 'gtfs-realtime-bindings'
import { describe, expect, test } from 'vitest'

import { lineOf, replyOn } from './planOn'

const { NO_SERVICE } = bindings.transit_realtime.Alert.Effect

const at = (time: string, date = '2027-03-02') => `${date}T${time}:00+10:30`

const notesOn = async (...[network, question, choices]: Parameters<typeof replyOn>) =>
  (await replyOn(network, question, choices)).notes.filter(
    ({ modeFilter }) => modeFilter === (choices?.modeFilter ?? 'both'),
  )

describe('a trip that just misses the deadline', () => {
  const network = `
    route 750
      A     B
      05:27 07:02
      07:27 09:02
      07:42 09:17
      22:14 23:50`

  test('is offered in place of the night before, and its tap finds it', async () => {
    const { itineraries, notes } = await replyOn(network, 'A to B by 07:00')
    expect(itineraries).toEqual([])
    expect(notes[0]).toMatchObject({
      kind: 'just_late',
      departAt: at('05:27'),
      arriveAt: at('07:02'),
      replan: { arriveBy: at('07:02') },
    })
  })

  test('stands beside the night before when it is well late', async () => {
    const { itineraries, notes } = await replyOn(network, 'A to B by 06:15')
    expect(itineraries.map(({ departAt }) => departAt)).toEqual([at('22:14', '2027-03-01')])
    expect(notes[0]).toMatchObject({ kind: 'just_late', arriveAt: at('07:02') })
  })

  test.each([
    ['01:00', []],
    ['08:52', ['just_late']],
    ['08:51', []],
    ['09:15', []],
  ])('by %s makes the notes %j', async (time, kinds) => {
    expect((await notesOn(network, `A to B by ${time}`)).map(({ kind }) => kind)).toEqual(kinds)
  })
})

describe('a rider whom the last bus has left', () => {
  const network = `
    stop City
    stop Salisbury near=City north=18000
    stop Home near=Salisbury north=2000
    route GAW train
      City  Salisbury
      06:00 06:30
      22:50 23:18
      23:50 24:18
    route 401
      Salisbury Home
      06:40     06:50
      23:25     23:35`

  test('is told how near tonight gets', async () => {
    expect(await notesOn(network, 'City to Home at 23:30')).toMatchObject([
      {
        kind: 'last_service',
        arriveAt: at('00:18', '2027-03-03'),
        metersLeft: 2600,
        replan: { destination: { stopId: 'Salisbury' } },
      },
    ])
    expect(await notesOn(network, 'City to Home at 22:30')).toEqual([])
  })

  test('is told so under a filter too, though other modes start sooner in the morning', async () => {
    const byBus = `${network}
      route 224 \n City Salisbury \n 23:40 24:30
      route 225 \n City Home \n 07:30 08:30`
    const reply = await replyOn(byBus, 'City to Home at 23:30')
    expect(
      [...reply.notes, ...reply.otherModes].filter(({ modeFilter }) => modeFilter === 'bus'),
    ).toMatchObject([
      { kind: 'last_service', arriveAt: at('00:30', '2027-03-03') },
      { kind: 'other_modes', arriveAt: at('06:50', '2027-03-03') },
    ])
  })
})

test('a last trip that takes 152 minutes for 6 km comes with quicker ways on foot', async () => {
  const network = `
    stop A
    stop Home near=A north=6000
    stop Shops near=Home north=-1500
    route N1 \n A Home \n 23:10 25:42
    route 2 \n A Shops \n 23:15 23:30`
  const { itineraries, notes, longWalkMeters } = await replyOn(network, 'A to Home at 23:00')
  expect(lineOf(itineraries[0])).toBe('A 23:10 N1 Home 01:42')
  expect(notes[0]).toMatchObject({ kind: 'last_service', arriveAt: at('23:30'), metersLeft: 1950 })
  expect(longWalkMeters).toBe(7800)
})

test('the morning’s first trip is listed, but not recommended, when it is a crawl', async () => {
  const network = `
    stop A
    stop Home near=A north=4400
    route N1 days=tue \n A Home \n 05:30 07:04
    route 2 days=tue \n A Home \n 07:15 07:45`
  const { itineraries } = await replyOn(network, 'A to Home at 02:34')
  expect(itineraries.map((option) => [lineOf(option), option.preference])).toEqual([
    ['A 05:30 N1 Home 07:04', 1],
    ['A 07:15 2 Home 07:45', 0],
  ])
})

describe('Train only, on a day when buses replace the trains', () => {
  const network = (days) => `
    route GAW train days=${days}
      Elizabeth City
      06:00     06:30  every=60 until=20:00
    route G1 days=tue
      Elizabeth City
      11:05     12:10`
  const train = { modeFilter: 'train' }
  const buses = [{ kind: 'other_modes', departAt: at('11:05'), replan: { modeFilter: 'both' } }]

  test('tells of the buses, above tomorrow’s trains', async () => {
    const { itineraries, notes, otherModes } = await replyOn(
      network('wed'),
      'Elizabeth to City at 11:00',
      train,
    )
    expect(itineraries[0].departAt).toBe(at('06:00', '2027-03-03'))
    expect({ notes, otherModes }).toMatchObject({ notes: [], otherModes: buses })
  })

  test('tells of them when only an alert says so, and not when trains run', async () => {
    const alert = { header: 'No trains', routeIds: ['GAW'], effect: NO_SERVICE }
    const question = 'Elizabeth to City at 11:01'
    const live = { at: '10:55', alerts: [alert] }
    expect((await replyOn(network('tue'), question, { ...train, live })).otherModes).toMatchObject(
      buses,
    )
    expect((await replyOn(network('tue'), question, train)).otherModes).toEqual([])
  })
})

test('an app drops a note of a kind that it does not know, but not a faulty one of a kind that it does', async () => {
  const reply = await replyOn('route 750 \n A B \n 05:27 07:02', 'A to B by 07:00')
  const withNote = (note) => planReplySchema.safeParse({ ...reply, notes: [note, ...reply.notes] })
  expect(reply.notes).not.toEqual([])
  expect(withNote({ kind: 'ferry' }).data).toEqual(reply)
  expect(withNote({ kind: 'just_late' }).success).toBe(false)
  expect(
    planReplySchema.parse({ ...reply, notes: undefined, otherModes: undefined }),
  ).toMatchObject({ notes: [], otherModes: [] })
})

test('no note tells of a trip that an alert has withdrawn', async () => {
  const network = 'route 750 days=tue \n A B \n 07:00 07:30 \n 08:00 08:32'
  const alert = { header: 'No buses', routeIds: ['750'], effect: NO_SERVICE, from: '07:45' }
  expect(await notesOn(network, 'A to B by 08:30')).toMatchObject([{ kind: 'just_late' }])
  expect(
    await notesOn(network, 'A to B by 08:30', { live: { at: '06:30', alerts: [alert] } }),
  ).toEqual([])
})

test('Train only, far from a station, offers the nearest at which trains run that day', async () => {
  const network = `
    stop Open
    stop Shut near=Open north=1000
    stop City near=Open east=20000
    route GAW train
      Open  City
      08:10 08:40
    route BEL train days=sun
      Shut  City
      08:10 08:40`
  expect(
    await notesOn(network, 'Open 3900n to City at 08:00', { modeFilter: 'train' }),
  ).toMatchObject([
    {
      kind: 'nearest_station',
      meters: { origin: 3000 },
      ride: { startAt: at('08:10') },
      replan: { origin: { stopId: 'Open' } },
    },
  ])
})

test('nobody is driven most of the way to catch a train for the rest', async () => {
  const network = 'stop A \n stop B near=A north=-1500 \n route GAW train \n A B \n 08:10 08:13'
  const kindsFrom = async (origin) =>
    (await notesOn(network, `${origin} to B at 08:00`, { modeFilter: 'train' })).map(
      ({ kind }) => kind,
    )
  expect([await kindsFrom('A 2600n'), await kindsFrom('A 5200n')]).toEqual([
    ['nearest_station'],
    [],
  ])
})

test.each([
  ['wed', [{ kind: 'next_morning', replan: { departAt: at('07:00', '2027-03-03') } }]],
  ['thu', []],
])('with a bus only on %s, tomorrow morning is offered as %j', async (day, expected) => {
  expect(
    await notesOn(`route 900 days=${day} \n A B \n 08:00 08:30`, 'A to B by 09:00'),
  ).toMatchObject(expected)
})

describe('a cancelled service', () => {
  const network = `
    route BEL train days=tue
         A     B     C
      t1 08:00 08:10 08:20
      t2 08:30 08:40 08:50
      t3 09:00 09:10 09:20`
  const notesWith = (update, when = 'at 07:55') =>
    notesOn(network, `A to B ${when}`, { live: { at: '07:55', updates: [update] } })

  test('is named when it would have been best', async () => {
    expect(await notesWith({ tripId: 't1', cancelled: true })).toMatchObject([
      {
        kind: 'cancelled',
        disruption: 'cancelled',
        ride: { route: { name: 'Belair' }, startAt: at('08:00') },
      },
    ])
    expect(await notesWith({ tripId: 't2', cancelled: true }, 'by 08:45')).toMatchObject([
      { ride: { startAt: at('08:30') } },
    ])
    expect(await notesWith({ tripId: 't1', stops: 'A 08:00, B skip, C 08:20' })).toMatchObject([
      { disruption: 'skips_destination' },
    ])
  })

  test('is not named otherwise', async () => {
    expect(await notesWith({ tripId: 't2', cancelled: true })).toEqual([])
  })
})

describe('a walk that is too long to offer', () => {
  const withSideTrips = (times) => `
    stop A
    stop B near=A north=1500
    stop Side near=A east=1000
    stop Side2 near=B east=1000
    route 1 days=tue
      Side  Side2
      ${times}
      A     B
      09:00 09:05`

  test('is mentioned, and shows up a ride that walks further', async () => {
    const network = withSideTrips('08:20 08:22')
    const { itineraries, longWalkMeters } = await replyOn(network, 'A to B at 08:00')
    expect([itineraries.map(lineOf), longWalkMeters]).toEqual([['A 09:00 1 B 09:05'], 1950])
    expect(await replyOn(network, 'A to B at 08:55')).toMatchObject({ longWalkMeters: null })
  })

  test.each([
    [720, []],
    [690, ['walk 897 > Near 08:20 2 Near2 08:22 > walk 897']],
  ])(
    'is not worth a ride that saves under 100 m of it (%i m to each stop)',
    async (north, lines) => {
      const network = `
      stop A
      stop B near=A north=1500
      stop Near near=A north=${north}
      stop Near2 near=B north=${-north}
      route 2 days=tue \n Near Near2 \n 08:20 08:22`
      const { itineraries, longWalkMeters } = await replyOn(network, 'A to B at 08:00')
      expect([itineraries.map(lineOf), longWalkMeters]).toEqual([lines, 1950])
    },
  )

  test('does not make a note of a lift, or of no trains, where it shows them up', async () => {
    const network = `
      stop A
      stop B near=A north=1500
      stop Side near=A east=900
      stop Side2 near=B east=900
      route 2 days=tue \n A B \n 08:10 08:15
      route GAW train days=tue \n Side Side2 \n 08:20 08:22
      stop Far near=A east=-900
      route BEL train days=tue \n Far B \n 13:00 13:02`
    const reply = await replyOn(network, 'A to B at 08:00', { modeFilter: 'train' })
    expect(reply.itineraries.map(lineOf)).toEqual(['walk 1170 > Far 13:00 BEL B 13:02'])
    expect([...reply.notes, ...reply.otherModes]).toEqual([])
  })

  test('leaves the search enough windows to get past hours of such rides', async () => {
    const network = withSideTrips('05:00 05:02  every=10 until=08:50')
    const { itineraries } = await replyOn(network, 'A to B at 04:30')
    expect(itineraries.map(lineOf)).toEqual(['A 09:00 1 B 09:05'])
  })
})
