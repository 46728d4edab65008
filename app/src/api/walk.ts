import type { LatLon } from '@halfpast/contract/geo'
import { walkReplySchema, walkRequestSchema } from '@halfpast/contract/walk'
import { queryOptions } from '@tanstack/react-query'

import { request } from '@/api/client'

export const fetchWalk = async (from: LatLon, to: LatLon, signal?: AbortSignal) => {
  // Parsing leaves only the coordinates of a place or a position fix.
  const json = walkRequestSchema.parse({ from, to })
  return (await request(walkReplySchema, '/walk', { json, method: 'post', signal })).walk
}

export const walkQuery = (from: LatLon, to: LatLon) =>
  queryOptions({
    queryFn: ({ signal }) => fetchWalk(from, to, signal),
    queryKey: ['walk', from, to],
    staleTime: Infinity,
  })
