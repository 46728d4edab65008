import type { ReactNode } from 'react'

import { Failure } from '@/components/kit/Failure'
import { Skeleton } from '@/components/kit/Skeleton'

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown }
  skeleton?: ReactNode
  children: (data: Data) => ReactNode
}

/** Shows whatever data there is, and only without any a skeleton or the failure. */
export const Loaded = <Data,>({ children, query, skeleton }: Props<Data>) => {
  if (query.data !== undefined) return children(query.data)
  if (query.error)
    return (
      <Failure
        error={query.error}
        onRetry={query.refetch}
      />
    )
  return skeleton ?? <Skeleton />
}
