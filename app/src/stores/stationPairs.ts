import type { LatLon } from '@halfpast/contract/geo'
import type { Station } from '@halfpast/contract/trains'
import { z } from 'zod'

import { trueNow } from '@/stores/clock'
import { createPersistedStore } from '@/stores/persisted'
import { faceCommute, type Sighting } from '@/utils/facing'

const pairStationSchema = z.object({
  id: z.string(),
  name: z.string(),
  mode: z.enum(['train', 'tram']),
  lineIds: z.array(z.string()),
  /** Version 1.0 kept no position. `placePairs` adds it. */
  lat: z.number().optional(),
  lon: z.number().optional(),
})

const stationPairSchema = z.object({
  from: pairStationSchema,
  to: pairStationSchema,
  /** See `faceCommute`. */
  settledAtMs: z.number().optional(),
})
export type StationPair = z.infer<typeof stationPairSchema>

export const useStationPairs = createPersistedStore({
  name: 'stationPairs',
  schema: z.object({ pairs: z.array(stationPairSchema).default([]) }),
})

/** The same whichever way round the pair is. */
export const pairKey = ({ from, to }: StationPair) =>
  from.id < to.id ? `${from.id}~${to.id}` : `${to.id}~${from.id}`

export const isPlaced = (pair: StationPair): pair is StationPair & Record<'from' | 'to', LatLon> =>
  pair.from.lat !== undefined && pair.to.lat !== undefined

export const placePairs = (stations: Station[]) =>
  useStationPairs.change(({ pairs }) => {
    for (const end of pairs.flatMap(({ from, to }) => [from, to])) {
      const station = stations.find(({ id }) => id === end.id)
      if (station) Object.assign(end, { lat: station.lat, lon: station.lon })
    }
  })

/** Adds a pair, or puts it in another's place. No two stations are ever listed twice. */
export const keepPair = (pair: StationPair, replacedKey?: string) =>
  useStationPairs.change((state) => {
    const givesWay = (other: StationPair) => [pairKey(pair), replacedKey].includes(pairKey(other))
    const place = state.pairs.findIndex(givesWay)
    state.pairs = state.pairs.filter((other) => !givesWay(other))
    state.pairs.splice(
      place < 0 ? state.pairs.length : place,
      0,
      stationPairSchema.parse({ ...pair, settledAtMs: trueNow() }),
    )
  })

export const swapPair = ({ from, to }: StationPair) => keepPair({ from: to, to: from })

export const facePairs = (position: Sighting) => {
  for (const pair of useStationPairs.getState().pairs.filter(isPlaced)) {
    const move = faceCommute({ settledAtMs: 0, ...pair }, position, trueNow())
    if (move === 'turn') swapPair(pair)
    if (move === 'renew') keepPair(pair)
  }
}

export const removePair = (key: string) =>
  useStationPairs.change((state) => {
    state.pairs = state.pairs.filter((pair) => pairKey(pair) !== key)
  })
