import { createContext, use } from 'react'

import type { ReplyFreshness } from '@/utils/freshness'

export const FreshnessContext = createContext<ReplyFreshness | null>(null)

/** Apart from the rest, which changes with every reply and would draw every row again. */
export const OutdatedContext = createContext(false)

/** Of the reply in the nearest `<LiveScope>`. Null until there is one. */
export const useFreshness = () => use(FreshnessContext)

/** Whether that reply is a leftover, which must not be shown as live. */
export const useOutdated = () => use(OutdatedContext)
