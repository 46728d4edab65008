import { diagramReplySchema, linesReplySchema } from '@halfpast/contract/lineStatus'
import { HOUR_MS } from '@halfpast/contract/time'
import { betweenReplySchema, stationsReplySchema } from '@halfpast/contract/trains'
import { queryOptions } from '@tanstack/react-query'

import { request } from '@/api/client'
import { keptRecent } from '@/api/offline/cache'

export const linesQuery = queryOptions({
  ...keptRecent(linesReplySchema),
  queryFn: ({ signal }) => request(linesReplySchema, '/trains/lines', { signal }),
  queryKey: ['trains', 'lines'],
})

export const stationsQuery = queryOptions({
  ...keptRecent(stationsReplySchema),
  queryFn: ({ signal }) => request(stationsReplySchema, '/trains/stations', { signal }),
  queryKey: ['trains', 'stations'],
  staleTime: HOUR_MS,
})

export const diagramQuery = (lineId: string) =>
  queryOptions({
    ...keptRecent(diagramReplySchema),
    queryFn: ({ signal }) =>
      request(diagramReplySchema, `/trains/lines/${encodeURIComponent(lineId)}`, { signal }),
    queryKey: ['trains', 'diagram', lineId],
  })

export const betweenQuery = (from: string, to: string) =>
  queryOptions({
    ...keptRecent(betweenReplySchema),
    queryFn: ({ signal }) =>
      request(betweenReplySchema, '/trains/between', { searchParams: { from, to }, signal }),
    queryKey: ['trains', 'between', from, to],
  })
