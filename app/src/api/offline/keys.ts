import type { QueryKey } from '@tanstack/react-query'

/** `pinned` replies stay until what needs them is deleted. `recent` ones make way for newer ones. */
export const SHELF_PREFIXES = { pinned: 'halfpast.kept.', recent: 'halfpast.recent.' }
export type Shelf = keyof typeof SHELF_PREFIXES

/** A kept query's key is a stored format: changing it loses what earlier releases kept. */
export const storageKeyOf = (shelf: Shelf, queryKey: QueryKey) =>
  SHELF_PREFIXES[shelf] + queryKey.join('.')

/** Holds the storage keys of the recent replies, newest first. */
export const RECENT_ORDER_KEY = 'halfpast.recentOrder'
