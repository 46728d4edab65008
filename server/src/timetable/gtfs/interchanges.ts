import { metersBetween } from '@halfpast/contract/geo'

import type { Timetable, TimetableStop } from '../timetable'
import { joinStation } from './readStops'

const MAX_SPREAD_METERS = 400
const SIDE = / - [a-z ]+ side$/i

type Cluster = { name: string; members: TimetableStop[] }

/** "Stop 2 / Zone A King William Rd - West side" lies at "Stop 2 King William Rd". */
const siteName = (name: string, zone: string) =>
  name.replace(SIDE, '').replace(`/ ${zone}`, '').replace(zone, '').replaceAll(/\s+/g, ' ').trim()

const isNear = (cluster: Cluster, stop: TimetableStop) =>
  cluster.members.some((member) => metersBetween(member, stop) <= MAX_SPREAD_METERS)

const clustersOf = (loneStops: TimetableStop[]) => {
  const clusters: Cluster[] = []
  for (const stop of loneStops) {
    if (stop.zone === null) continue
    const name = siteName(stop.name, stop.zone)
    const cluster = clusters.find((other) => other.name === name && isNear(other, stop))
    if (cluster) cluster.members.push(stop)
    else clusters.push({ name, members: [stop] })
  }
  // Such as "Paradise Interchange Terminus" and "Stop Temp Mawson Interchange".
  for (const stop of loneStops) {
    if (stop.zone !== null || !stop.name.includes('Interchange')) continue
    clusters
      .find((cluster) => stop.name.includes(cluster.name) && isNear(cluster, stop))
      ?.members.push(stop)
  }
  return clusters.filter(({ name, members }) => name !== '' && members.length > 1)
}

const sharedSide = (members: TimetableStop[]) => {
  const [side = '', ...others] = new Set(members.map(({ name }) => SIDE.exec(name)?.[0]))
  return others.length === 0 ? side : ''
}

const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length

/**
 * The feed gives the zones of a bus interchange no parent, so this adds one. Its id comes from its
 * name, because riders' favourites must outlast a new timetable.
 */
export const addInterchanges = ({
  stops,
  stopIndexById,
}: Pick<Timetable, 'stops' | 'stopIndexById'>) => {
  const loneStops = stops.filter(
    ({ station, members }, index) => station === index && members[0] === index,
  )
  for (const { name, members } of clustersOf(loneStops)) {
    const slug = `zones-${name.toLowerCase().replaceAll(/[^a-z0-9]+/g, '-')}`
    const id = stopIndexById.has(slug) ? `${slug}-${members[0]!.id}` : slug
    const station = stops.length
    stopIndexById.set(id, station)
    stops.push({
      id,
      code: '',
      name: name + sharedSide(members),
      lat: mean(members.map(({ lat }) => lat)),
      lon: mean(members.map(({ lon }) => lon)),
      suburb: null,
      zone: null,
      mode: 'bus',
      station,
      members: [],
      routes: [],
    })
    for (const member of members) joinStation(stops, stopIndexById.get(member.id)!, station)
  }
}
