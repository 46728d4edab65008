import type { UseQueryOptions } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useStore } from 'zustand'

import { type LiveQuery, useLiveQuery } from '@/hooks/useLiveQuery'
import type { KeptReplies } from '@/stores/keptReplies'

/** A live query that shows the reply kept on the phone, as outdated, until the server answers. */
export const useKeptQuery = <Reply>(
  replies: KeptReplies<Reply>,
  key: string | undefined,
  options: UseQueryOptions<Reply>,
): LiveQuery<Reply> => {
  const query = useLiveQuery(options)
  const kept = useStore(replies.store, (loaded) => (key === undefined ? null : loaded[key]))

  useEffect(() => {
    if (key !== undefined) void replies.load(key)
  }, [replies, key])

  return query.data === undefined && kept
    ? { ...query, data: kept.reply, dataUpdatedAt: kept.keptAt, outdated: true }
    : query
}
