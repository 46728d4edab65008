import { POST_LIFETIME_HOURS } from '@halfpast/contract/groups'
import { HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { focusManager, onlineManager, useQuery } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'

import { refreshGroups, showEvent } from '@/api/groupActions'
import { postsQuery } from '@/api/groupQueries'
import { useToken } from '@/hooks/account/useToken'
import { useNow } from '@/hooks/useNow'
import { usePlatform } from '@/platform/platform'
import { endSession } from '@/stores/session'

const onOnlineChange = (notify: () => void) => onlineManager.subscribe(notify)
const onActiveChange = (notify: () => void) => focusManager.subscribe(notify)

/** A group's posts, kept current by its events while the app is active and online. */
export const useFeed = (groupId: string) => {
  const { groupEvents } = usePlatform()
  const token = useToken()
  const now = useNow(MINUTE_MS)
  const online = useSyncExternalStore(onOnlineChange, () => onlineManager.isOnline())
  const active = useSyncExternalStore(onActiveChange, () => focusManager.isFocused())
  // The slow poll covers a socket that died in a tunnel without closing.
  const { data, dataUpdatedAt, error, errorUpdatedAt, refetch } = useQuery({
    ...postsQuery(groupId),
    refetchInterval: MINUTE_MS,
  })
  const isFailing = errorUpdatedAt > dataUpdatedAt

  // Subscribes afresh as soon as the server answers again, and not when the back-off runs out.
  useEffect(() => {
    if (!token || !online || !active) return undefined
    return groupEvents(groupId, token, {
      onDrop: () => void refetch({ cancelRefetch: false }),
      onEnd: (reason) => void (reason === 'signedOut' ? endSession(token) : refreshGroups()),
      onEvent: (event) => showEvent(groupId, event),
    })
  }, [active, groupEvents, groupId, isFailing, online, refetch, token])

  const oldest = now - POST_LIFETIME_HOURS * HOUR_MS
  const posts = data?.filter(({ createdAt }) => Date.parse(createdAt) >= oldest)
  return { data: posts, disconnected: !online || error !== null, error, refetch }
}
