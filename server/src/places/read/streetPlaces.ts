import { type LatLon, metersBetween, pointBetween } from '@halfpast/contract/geo'

import { itemsAround } from '../../streets/anchor'
import { pointAt, type StreetGraph } from '../../streets/graph'
import { listIn } from '../../util/listIn'
import { stringAt } from '../../workers/sharedStrings'
import { type PlaceRow, SAME_STREET_METERS } from '../gazetteer'
import { middleOf } from './localities'

type LocalityAt = (point: LatLon) => string

/** Streets that meet at a roundabout share no junction, but end this near each other. */
const ROUNDABOUT_METERS = 35
/** Divided roads and their footpaths cross at many junctions, which are one corner. */
const SAME_CORNER_METERS = 250

/** Adds a point to the first group that starts within `meters` of it, or else starts one. */
const gather = (groups: LatLon[][], point: LatLon, meters: number) => {
  const group = groups.find(([first]) => metersBetween(first!, point) <= meters)
  if (group) group.push(point)
  else groups.push([point])
}

const namerOf = ({ names }: StreetGraph) => {
  const known: string[] = []
  return (id: number) => (known[id] ??= stringAt(names, id))
}

/** Each named street once for each suburb that it crosses, at a point on it near its middle. */
export const streetsOf = (
  graph: StreetGraph,
  localityAt: LocalityAt,
  isWanted: (name: string, point: LatLon) => boolean,
): PlaceRow[] => {
  const nameOf = namerOf(graph)
  const stretches = new Map<string, LatLon[][]>()
  graph.edgeName.forEach((id, edge) => {
    const middle = (graph.edgeFirstPoint[edge]! + graph.edgeFirstPoint[edge + 1]!) >> 1
    const point = pointBetween(pointAt(graph, middle - 1), pointAt(graph, middle), 0.5)
    if (!nameOf(id) || !isWanted(nameOf(id), point)) return
    const locality = localityAt(point)
    gather(listIn(stretches, `${id}\n${locality}`), point, locality ? Infinity : SAME_STREET_METERS)
  })

  return [...stretches].flatMap(([key, groups]) => {
    const [id, locality = ''] = key.split('\n')
    return groups.map((points) => {
      const middle = middleOf(points)
      const point = points.reduce((a, b) =>
        metersBetween(b, middle) < metersBetween(a, middle) ? b : a,
      )
      return { name: nameOf(Number(id)), kind: 'street', locality, ...point }
    })
  })
}

/** Each place where two named streets meet. */
export const cornersOf = (graph: StreetGraph, localityAt: LocalityAt): PlaceRow[] => {
  const { arcStart, edgeIndex, edgeName, nodeArcs, nodeFirstArc, nodePoint } = graph
  const nameOf = namerOf(graph)
  const namesOf = (edges: number[]) => new Set(edges.map((edge) => nameOf(edgeName[edge]!)))
  const edgesEndingNear = (point: LatLon) =>
    itemsAround(edgeIndex, point, ROUNDABOUT_METERS).filter((edge) =>
      [2 * edge, 2 * edge + 1].some(
        (arc) =>
          metersBetween(point, pointAt(graph, nodePoint[arcStart[arc]!]!)) <= ROUNDABOUT_METERS,
      ),
    )

  const corners = new Map<string, LatLon[][]>()
  nodePoint.forEach((at, node) => {
    const edges = Array.from(
      nodeArcs.subarray(nodeFirstArc[node], nodeFirstArc[node + 1]),
      (arc) => arc >> 1,
    )
    const named = edges.filter((edge) => nameOf(edgeName[edge]!))
    if (named.length === 0) return
    const point = pointAt(graph, at)
    const endsAtUnnamed = named.length === 1 && edges.length > 2
    const others = namesOf(endsAtUnnamed ? edgesEndingNear(point) : named)
    for (const name of namesOf(named)) {
      others.delete(name)
      for (const other of others) {
        if (other)
          gather(listIn(corners, [name, other].toSorted().join(' & ')), point, SAME_CORNER_METERS)
      }
    }
  })

  return [...corners].flatMap(([name, groups]) =>
    groups
      .map(middleOf)
      .map((point) => ({ name, kind: 'street', locality: localityAt(point), ...point })),
  )
}
