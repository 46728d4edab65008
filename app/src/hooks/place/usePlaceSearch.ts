import type { LatLon } from '@halfpast/contract/geo'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useDebounce } from 'use-debounce'

import { placeSearchQuery } from '@/api/places'

const TYPING_PAUSE_MS = 120

/** The last results stay on screen while the next ones load. */
export const usePlaceSearch = (typed: string, near: LatLon | null) => {
  const [text] = useDebounce(typed, TYPING_PAUSE_MS)
  return useQuery({
    ...placeSearchQuery(text, near),
    enabled: text !== '',
    placeholderData: text === '' ? undefined : keepPreviousData,
  })
}
