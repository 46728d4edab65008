import type { LiveStamp } from '@halfpast/contract/live'
import type { ReactNode } from 'react'

import { FreshnessContext, OutdatedContext } from '@/hooks/useFreshness'
import { freshnessOf } from '@/utils/freshness'

interface Props {
  query: { data?: LiveStamp; outdated: boolean }
  children: ReactNode
}

/** Tells the times, statuses, stamps and banners inside it how fresh their reply is. */
export const LiveScope = ({ children, query: { data, outdated } }: Props) => (
  <OutdatedContext value={outdated}>
    <FreshnessContext value={data ? freshnessOf(data, outdated) : null}>
      {children}
    </FreshnessContext>
  </OutdatedContext>
)
