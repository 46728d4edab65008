import { compareOptions } from '@halfpast/contract/comparison'
import { isRide } from '@halfpast/contract/plan'
import bindings from 'gtfs-realtime-bindings'
import { expect, test } from 'vitest'

import { lineOf, replyOn } from './planOn'

const effect = bindings.transit_realtime.Alert.Effect.NO_SERVICE
const header = 'No service'

const liveWith = (alert, updates = []) => ({
  at: '07:55',
  updates,
  alerts: [{ header, effect, from: '05:00', ...alert }],
})

/** Each card, marked "!" if it warns of the alert and "*" if it is recommended. */
const cardsOn = async (network, question, live, priority = 'fastest') => {
  const { itineraries } = await replyOn(network, question, { live, priority })
  const choice = { priority, modeFilter: 'both', arriveBy: question.includes(' by ') }
  return compareOptions(itineraries, choice).map(({ option, recommended }) => {
    const warnings = option.legs.filter(isRide).flatMap((leg) => leg.warnings)
    const warns = warnings.some((warning) => warning.header === header)
    return `${warns ? '!' : ''}${recommended ? '*' : ''}${lineOf(option)}`
  })
}

const belair = `
  route BEL train days=tue
       Belair Mitcham Adelaide
    t1 08:00  08:22   08:38
    t2 08:30  08:52   09:08
    t3 09:00  09:22   09:38`
const withBus = `${belair}
  route 195 days=tue
    Belair Adelaide
    07:58  08:42`
const until = (to) => liveWith({ routeIds: ['BEL'], to })

test('a route that has no service is warned of, and hides no way that runs', async () => {
  expect(await cardsOn(withBus, 'Belair to Adelaide at 07:55', until('08:25'))).toEqual([
    '!Belair 08:00 BEL Adelaide 08:38',
    '*Belair 07:58 195 Adelaide 08:42',
    'Belair 08:30 BEL Adelaide 09:08',
    'Belair 09:00 BEL Adelaide 09:38',
  ])
})

test('an alert is read where the rider gets on, not where the run starts', async () => {
  expect(await cardsOn(belair, 'Mitcham to Adelaide at 08:15', until('08:40'))).toEqual([
    '!Mitcham 08:22 BEL Adelaide 08:38',
    '*Mitcham 08:52 BEL Adelaide 09:08',
    'Mitcham 09:22 BEL Adelaide 09:38',
  ])
  const network = `${belair} \n route 190 days=tue \n Mitcham Adelaide \n 08:20 08:45`
  const from = liveWith({ routeIds: ['BEL'], from: '08:10' })
  expect(await cardsOn(network, 'Mitcham to Adelaide at 08:15', from)).toEqual([
    '!Mitcham 08:22 BEL Adelaide 08:38',
    '*Mitcham 08:20 190 Adelaide 08:45',
  ])
})

test('a closure that begins and ends while a run is under way withdraws it meanwhile', async () => {
  const live = liveWith({ routeIds: ['BEL'], from: '08:10', to: '08:28' })
  expect(await cardsOn(belair, 'Mitcham to Adelaide at 08:15', live)).toEqual([
    '!Mitcham 08:22 BEL Adelaide 08:38',
    '*Mitcham 08:52 BEL Adelaide 09:08',
    'Mitcham 09:22 BEL Adelaide 09:38',
  ])
})

test('every priority shows the first trip after the closure, and a card repeats only while it runs', async () => {
  const question = 'Belair to Adelaide at 07:55'
  expect(await cardsOn(belair, question, until('08:40'), 'fewer_transfers')).toEqual([
    '!Belair 08:00 BEL Adelaide 08:38',
    '*Belair 09:00 BEL Adelaide 09:38',
  ])
  const live = liveWith({ routeIds: ['BEL'], from: '08:45' })
  const [{ again }] = (await replyOn(belair, question, { live })).itineraries
  expect(again.map(({ boardAt }) => boardAt.slice(11, 16))).toEqual(['08:30'])
})

test('a train that is seen running is planned, with the warning', async () => {
  const live = liveWith({ routeIds: ['BEL'] }, [{ tripId: 't1', stops: 'Belair 08:01' }])
  expect(await cardsOn(withBus, 'Belair to Adelaide at 07:55', live)).toContain(
    '!*Belair 08:01 BEL Adelaide 08:39',
  )
})

test('a train that is seen running does not open a station that another alert closes', async () => {
  const live = liveWith({ routeIds: ['BEL'] }, [{ tripId: 't1', stops: 'Belair 08:01' }])
  live.alerts.push(...liveWith({ about: [{ routeId: 'BEL', stopId: 'Belair' }] }).alerts)
  expect(await cardsOn(withBus, 'Belair to Adelaide at 07:55', live)).toEqual([
    '!Belair 08:01 BEL Adelaide 08:39',
    '*Belair 07:58 195 Adelaide 08:42',
  ])
})

test('a rider who may miss a change is not promised a withdrawn ride', async () => {
  const network = `${belair} \n route 171 days=tue \n Home Mitcham \n 08:10 08:19:30`
  const { itineraries } = await replyOn(network, 'Home to Adelaide at 08:00', {
    live: liveWith({ routeIds: ['BEL'], from: '08:40', to: '08:58' }),
  })
  expect(itineraries[0].legs.at(-1).tightChange.arriveAtIfMissed).toContain('09:38')
})

test.each(['at 07:55', 'by 09:10'])(
  'a route still runs when its bus comes from a closed one, or goes on to it (%s)',
  async (when) => {
    const network = `
      route H30 days=tue block=b1
        Henley City
        08:00  08:40
      route H20 days=tue block=b1
        City  Norwood
        08:41 08:55
      route 286 days=tue
        Henley City
        07:58  08:35
      route 140 days=tue
        City  Norwood
        08:50 09:05`
    const question = `Henley to Norwood ${when}`
    const through = '!Henley 08:00 H30 City 08:40 > stay City 08:41 H20 Norwood 08:55'
    expect(await cardsOn(network, question, liveWith({ routeIds: ['H30'] }))).toEqual([
      through,
      '*Henley 07:58 286 City 08:35 > City 08:41 H20 Norwood 08:55',
    ])
    expect(await cardsOn(network, question, liveWith({ routeIds: ['H20'] }))).toEqual([
      through,
      '*Henley 08:00 H30 City 08:40 > City 08:50 140 Norwood 09:05',
    ])
  },
)

test.each([
  ['B to D', ['!B 08:01 1 D 08:20', '*walk 390 > A 08:00 1 D 08:20']],
  ['Z to B', ['!Z 07:56 1 B 08:01', '*Z 07:56 1 A 08:00 > walk 390']],
])('from %s, a rider uses the stop beside the one that has no service', async (ends, cards) => {
  const network = `
    stop A
    stop B near=A north=300
    route 1 days=tue
      Z     A     B     D
      07:56 08:00 08:01 08:20`
  const live = liveWith({ about: [{ stopId: 'B' }] })
  expect(await cardsOn(network, `${ends} at 07:55`, live)).toEqual(cards)
})
