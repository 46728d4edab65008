import { getLinkingURL, parse } from 'expo-linking'
import { useEffect } from 'react'

import { cardQuery, stopsAroundQuery } from '@/api/map'
import { lastReply } from '@/api/offline/cache'
import { queryClient } from '@/api/queryClient'
import { positionQuery } from '@/hooks/location/locate'
import { accessQuery } from '@/hooks/location/useLocationAccess'
import { orderNearby } from '@/utils/map/nearbyOrder'

const fetchFirstCard = async () => {
  if (!(await queryClient.fetchQuery(accessQuery))) return
  const { point } = await queryClient.fetchQuery(positionQuery)
  const around = stopsAroundQuery(point)
  const { stops } = (await lastReply(around))?.reply ?? (await queryClient.fetchQuery(around))
  const [first] = orderNearby(stops, point)
  if (first) await queryClient.fetchQuery(cardQuery(first.id))
}

/** In `halfpast://trains`, the screen's name stands where a host's would. */
const namesScreen = (link: string) => {
  const { hostname, path, scheme } = parse(link)
  return Boolean(path || (hostname && !scheme?.startsWith('http')))
}

/** While the app starts on the map, this asks for the departures that will be shown first. */
export const useHeadStart = () => {
  useEffect(() => {
    const link = getLinkingURL()
    // The map shows a failure itself, since it reads the same queries.
    if (!link || !namesScreen(link)) fetchFirstCard().catch(() => {})
  }, [])
}
