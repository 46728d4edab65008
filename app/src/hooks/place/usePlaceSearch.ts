import type { LatLon } from '@halfpast/contract/geo'
import { placeSearchReplySchema } from '@halfpast/contract/places'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useDebounce } from 'use-debounce'

import { request } from '@/api/client'

const TYPING_PAUSE_MS = 120

/** The last results stay on screen while the next ones load, and carry the `text` that they answer. */
export const usePlaceSearch = (typed: string, near: LatLon | null) => {
  const [text] = useDebounce(typed, TYPING_PAUSE_MS)
  return useQuery({
    enabled: text !== '',
    placeholderData: text === '' ? undefined : keepPreviousData,
    queryFn: async ({ signal }) => ({
      ...(await request(placeSearchReplySchema, '/places/search', {
        json: { near, text },
        method: 'post',
        signal,
      })),
      text,
    }),
    queryKey: ['places', 'search', text],
  })
}
