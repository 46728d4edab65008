import { clockTime } from '@halfpast/contract/time'
import bindings from 'gtfs-realtime-bindings'

import { encodeFeed } from '../../dev/simulator/feeds'
import { timetableOf } from '../support/network'
import { pointOnTrip, secOf, snapshotOf } from '../support/realtime'

/**
 * Elizabeth - Salisbury - Parafield - Mawson Lakes - Islington - Adelaide - Mitcham - Belair
 *
 * Buses replace Gawler trains beyond Parafield on Saturday 6 March, and all the way on the Sunday.
 */
export const RAILWAY = `
  stop ELZ "Elizabeth Railway Station" near=SAL north=4000
  stop SAL "Salisbury Railway Station" near=PAR north=4000
  stop PAR "Parafield Railway Station" near=MAW north=4000
  station MAW "Mawson Lakes Railway Station" near=ISL north=4000
  stop MAW1 "Mawson Lakes Railway Station" parent=MAW
  stop MAW2 "Mawson Lakes Railway Station" parent=MAW
  stop ISL "Islington Railway Station" near=ADL north=4000
  stop ADL "Adelaide Railway Station" at=-34.921,138.597
  stop MIT "Mitcham Railway Station" near=ADL north=-6000
  stop BEL "Belair Railway Station" near=MIT north=-6000
  stop elz "Stop 60 Philip Hwy - East side" near=ELZ east=350
  stop sal "Stop 45 Park Tce - East side" near=SAL east=900
  stop par "Stop 41 Kings Rd - East side" near=PAR east=100
  stop adl "Stop D North Tce - North side" near=ADL east=130
  stop nor "Stop 8 The Parade - North side" near=ADL east=3000
  service part add=2027-03-06
  service shut add=2027-03-07

  route GAWC train days=weekdays
          ELZ    SAL    PAR    MAW1   ISL    ADL
    in    06:00  06:05  06:10  06:15  06:20  06:25  every=10 until=10:00 headsign=City
          ADL    ISL    MAW2   PAR    SAL    ELZ
    out   06:30  06:35  06:40  06:45  06:50  06:55  every=20 until=10:10 headsign=Elizabeth direction=1
    last  24:20  24:25  24:30  24:35  24:40  24:45  days=fri headsign=Elizabeth direction=1
          PAR    MAW1   ISL    ADL
    short 06:10  06:15  06:20  06:25  every=30 until=22:10 service=part headsign=City
  route SALIS train days=weekdays
          SAL    MAW1   ADL
    fast  08:14  08:20  08:27  headsign="City (Express)"
  route BEL train
          BEL    MIT    ADL
    hills 06:00  06:10  06:20  every=30 until=23:00 headsign=City
          ADL    MIT    BEL
    home  06:00  06:10  06:20  every=30 until=23:30 headsign=Belair direction=1
  route GA1 desc="Train substitute service"
          elz    sal    par    adl
    link  06:00  06:10  06:20  -      every=30 until=22:00 service=part headsign=Parafield
    bus   06:00  06:10  06:20  06:50  every=30 until=22:00 service=shut headsign=City
  route H20
          adl    nor
          06:05  06:20  every=15 until=23:05 headsign=Norwood
`

export const railway = timetableOf(RAILWAY)

export const seenAt = (tripId, calls, speed = 15) => ({
  tripId,
  speed,
  ...pointOnTrip(railway, tripId, calls),
})

export const noTrainsToday = (nowSec) =>
  encodeFeed(nowSec, [
    {
      alert: {
        headerText: { translation: [{ text: 'No services today' }] },
        effect: bindings.transit_realtime.Alert.Effect.NO_SERVICE,
        informedEntity: [{ routeType: 2 }],
      },
    },
  ])

export const momentOf = async (live, timetable = railway) => ({
  timetable,
  snapshot: await snapshotOf(timetable, live),
  nowSec: secOf(live.at),
})

export const timeOf = (iso) => clockTime(Date.parse(iso))

export const rideLine = ({ departAt, arriveAt, status, delaySec }) =>
  `${timeOf(departAt)}-${timeOf(arriveAt)} ${status} ${delaySec}`
