import { lineKey } from '@halfpast/contract/lines'
import { useNavigationContainerRef } from 'expo-router'
import type { Route } from 'expo-router/react-navigation'
import { useEffect } from 'react'

import { hasSearched, planQuery } from '@/api/plan'
import { askIfNew } from '@/api/queryClient'
import { routeLiveQuery, routeQuery } from '@/api/route'
import { boardQuery } from '@/api/stops'
import { diagramQuery, linesQuery, stationsQuery } from '@/api/trains'
import { tripQuery } from '@/api/trip'
import { knownPosition } from '@/hooks/location/useRiderLocation'
import { usePlanForm } from '@/stores/plan'
import { journeyOf } from '@/utils/plan/places'

/** A journey is set only on the way to Plan. After its first search, the tab keeps to a position of its own. */
const askForFirstPlan = () => {
  const journey = journeyOf(usePlanForm.getState(), knownPosition())
  if (journey && !hasSearched()) askIfNew(planQuery(journey))
}

/** What a screen cannot be drawn without, by the name of its route. */
const FIRST_REQUESTS: Record<string, (params: { id: string; date?: string }) => void> = {
  'line/[id]': ({ id }) => askIfNew(diagramQuery(id)),
  'route/[id]': ({ id }) => {
    askIfNew(routeQuery(lineKey(id)))
    askIfNew(routeLiveQuery(lineKey(id), 0))
  },
  'stop/[id]': ({ id }) => askIfNew(boardQuery(id)),
  trains: () => {
    askIfNew(linesQuery)
    askIfNew(stationsQuery)
  },
  'trip/[id]': ({ date, id }) => askIfNew(tripQuery(id, date)),
}

/** Sends a screen's first requests just after its tap, so that they travel while the move is drawn. */
export const useFirstRequests = () => {
  const navigation = useNavigationContainerRef()

  useEffect(() => {
    const send = () => {
      const route = navigation.getCurrentRoute() as Route<string> | undefined
      if (route) FIRST_REQUESTS[route.name]?.({ id: '', ...route.params })
      askForFirstPlan()
    }
    return navigation.addListener('state', () => void setTimeout(send))
  }, [navigation])
}
