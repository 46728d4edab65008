import { router, useIsFocused, useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'

import { matchesQuery } from '@/api/groupQueries'
import { queryClient } from '@/api/queryClient'
import { openGroup } from '@/navigation/groups'

const forgetRoute = () => router.setParams({ routeId: undefined })

/** The route that a stop's "Open group" asked for. A member of its group goes on to the feed. */
export const useAskedRoute = () => {
  const { routeId } = useLocalSearchParams<{ routeId?: string }>()
  const focused = useIsFocused()

  useEffect(() => {
    if (!routeId || !focused) return undefined
    let wanted = true
    const query = matchesQuery({ routeId })
    void queryClient.prefetchQuery(query).then(() => {
      const group = queryClient.getQueryData(query.queryKey)?.matches[0]?.group
      if (!wanted || !group?.role) return
      forgetRoute()
      openGroup(group)
    })
    return () => {
      wanted = false
    }
  }, [focused, routeId])

  return { forgetRoute, routeId }
}
