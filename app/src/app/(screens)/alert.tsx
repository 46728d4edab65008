import type { RidesQuery } from '@halfpast/contract/schedule'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { AlertForm } from '@/components/alerts/AlertForm'
import { NewAlert } from '@/components/alerts/NewAlert'
import { NothingToWatch } from '@/components/alerts/NothingToWatch'
import { RouteAlert } from '@/components/alerts/RouteAlert'
import { StopAlert } from '@/components/alerts/StopAlert'
import { useSavedRoute } from '@/hooks/saved/useSavedRoute'
import type { SavedRouteParams } from '@/navigation/saved'
import { useAlerts } from '@/stores/alerts'
import { useAlertSubject } from '@/stores/alertSubject'
import { useStoresRead } from '@/stores/persisted'
import { directed } from '@/utils/saved/savedRoute'

type Params = Partial<RidesQuery> & SavedRouteParams & { id?: string }

const AlertScreen = () => {
  const { id, routeId, savedRouteId, stopId, toStopId, way } = useLocalSearchParams<Params>()
  const isRead = useStoresRead()
  const route = useSavedRoute(savedRouteId)
  // Read once, since another editor may later open on top of this one.
  const [subject] = useState(useAlertSubject((state) => state.subject))

  // Held on to, so that a deleted alert's form stays while the screen slides away.
  const stored = useAlerts(({ alerts }) => alerts.find((each) => each.id === id))
  const [alert, setAlert] = useState(stored)
  if (stored && !alert) setAlert(stored)

  if (alert) return <AlertForm alert={alert} />
  if (!isRead) return null
  if (stopId) return <StopAlert query={{ routeId, stopId, toStopId }} />
  if (route) return <RouteAlert route={directed(route, way === 'back')} />
  return subject && !id && !savedRouteId ? <NewAlert subject={subject} /> : <NothingToWatch />
}

export default AlertScreen
