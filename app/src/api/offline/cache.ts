import { DAY_MS, HOUR_MS } from '@halfpast/contract/time'
import { hashKey, type DataTag, type Query, type QueryKey } from '@tanstack/react-query'
import type { z } from 'zod'

import type { Shelf } from '@/api/offline/keys'
import { emptyAllShelves, emptyShelf, readKept, writeKept } from '@/api/offline/storage'
import { queryClient } from '@/api/queryClient'
import { sincePhoneTime } from '@/stores/clock'

const RECENT_FOR_MS = 7 * DAY_MS

interface Keeping {
  shelf: Shelf
  schema: z.ZodType
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { keeping?: Keeping }
  }
}

/** Spread into a query's options to keep its last reply while it is among the newest. */
export const keptRecent = (schema: z.ZodType) => ({
  gcTime: HOUR_MS,
  meta: { keeping: { schema, shelf: 'recent' } satisfies Keeping },
})

/** The same for what a saved route or an alert needs offline, which only `dropPinnedExcept` removes. */
export const keptPinned = (schema: z.ZodType) => ({
  gcTime: Infinity,
  meta: { keeping: { schema, shelf: 'pinned' } satisfies Keeping },
})

type KeptQuery<Reply> = { queryKey: DataTag<QueryKey, Reply, Error> }

const cache = queryClient.getQueryCache()
const restorations = new WeakMap<object, Promise<void>>()

const restore = async (query: Query, { schema, shelf }: Keeping) => {
  const kept = await readKept(shelf, query.queryKey, schema)
  const { data, error } = query.state
  if (!kept || data !== undefined) return
  if (shelf === 'recent' && sincePhoneTime(kept.keptAt) > RECENT_FOR_MS) return
  query.setData(kept.reply, { manual: true, updatedAt: kept.keptAt })
  query.invalidate()
  if (error) query.setState({ error, status: 'error' })
}

const save = async ({ meta, queryKey, state }: Query) => {
  if (!meta?.keeping) return
  await writeKept(meta.keeping.shelf, queryKey, { reply: state.data, keptAt: state.dataUpdatedAt })
}

// A kept query starts from the phone's copy while the server is asked, and each answer replaces that.
cache.subscribe((event) => {
  const { query } = event
  if (event.type === 'added' && query.meta?.keeping)
    restorations.set(query, restore(query, query.meta.keeping))
  if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual)
    void save(query)
})

const queryFor = (options: { queryKey: QueryKey }): Query =>
  cache.build(queryClient, queryClient.defaultQueryOptions(options))

/** A kept query's last reply and its age, with no screen and no call to the server. */
export const lastReply = async <Reply>(options: KeptQuery<Reply>) => {
  await restorations.get(queryFor(options))
  const state = queryClient.getQueryState<Reply>(options.queryKey)
  return state?.data === undefined
    ? null
    : { ageMs: sincePhoneTime(state.dataUpdatedAt), reply: state.data }
}

/** Gives a kept query a reply that came some other way. A `provisional` one counts as outdated. */
export const keepReply = <Reply>(
  options: KeptQuery<Reply>,
  reply: NoInfer<Reply>,
  { provisional = false } = {},
) => {
  const query = queryFor(options)
  query.setData(reply, { manual: true, updatedAt: provisional ? 0 : undefined })
  return save(query)
}

export const dropPinnedExcept = (needed: { queryKey: QueryKey }[]) => {
  const keys = needed.map(({ queryKey }) => queryKey)
  const hashes = new Set(keys.map(hashKey))
  queryClient.removeQueries({
    predicate: ({ meta, queryHash }) => meta?.keeping?.shelf === 'pinned' && !hashes.has(queryHash),
    type: 'inactive',
  })
  return emptyShelf('pinned', keys)
}

export const clearReplies = () => {
  queryClient.removeQueries()
  return emptyAllShelves()
}
