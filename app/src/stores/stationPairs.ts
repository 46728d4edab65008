import { z } from 'zod'

import { createPersistedStore } from './persisted'

const pairStationSchema = z.object({
  id: z.string(),
  name: z.string(),
  mode: z.enum(['train', 'tram']),
  lineIds: z.array(z.string()),
})

const stationPairSchema = z.object({ from: pairStationSchema, to: pairStationSchema })
export type StationPair = z.infer<typeof stationPairSchema>

export const useStationPairs = createPersistedStore({
  name: 'stationPairs',
  schema: z.object({ pairs: z.array(stationPairSchema).default([]) }),
})

/** The same whichever way round the pair is. */
export const pairKey = ({ from, to }: StationPair) =>
  from.id < to.id ? `${from.id}~${to.id}` : `${to.id}~${from.id}`

/** Adds a pair, or puts it in another's place. No two stations are ever listed twice. */
export const keepPair = (pair: StationPair, replacedKey?: string) =>
  useStationPairs.change((state) => {
    const givesWay = (other: StationPair) => [pairKey(pair), replacedKey].includes(pairKey(other))
    const place = state.pairs.findIndex(givesWay)
    state.pairs = state.pairs.filter((other) => !givesWay(other))
    state.pairs.splice(place < 0 ? state.pairs.length : place, 0, stationPairSchema.parse(pair))
  })

export const swapPair = ({ from, to }: StationPair) => keepPair({ from: to, to: from })

export const removePair = (key: string) =>
  useStationPairs.change((state) => {
    state.pairs = state.pairs.filter((pair) => pairKey(pair) !== key)
  })
