import { router } from 'expo-router'

import { defineSheet } from '@/navigation/defineSheet'
import { useAlertSubject } from '@/stores/alertSubject'
import type { AlertSubject } from '@/utils/alerts/subject'
import type { DirectedRoute } from '@/utils/saved/savedRoute'

export interface LabelQuestion {
  initial: string
  onType: (text: string) => void
  onSave: (label: string) => void
}

export const saveRouteSheet = defineSheet<LabelQuestion>('/save-route')

export interface RouteEdit extends LabelQuestion {
  route: DirectedRoute
  onDelete: () => void
}

export const editRouteSheet = defineSheet<RouteEdit>('/edit-route')

/** In a link to a saved route's itinerary or alert. */
export type SavedRouteParams = { savedRouteId?: string; way?: 'back' }

const paramsOf = ({ id, isReturn }: DirectedRoute): SavedRouteParams => ({
  savedRouteId: id,
  ...(isReturn && { way: 'back' }),
})

export const openSavedRoute = (route: DirectedRoute) =>
  router.navigate({ params: paramsOf(route), pathname: '/itinerary' })

export const setAlertOnRoute = (route: DirectedRoute) =>
  router.navigate({ params: paramsOf(route), pathname: '/alert' })

export const setAlertOn = (subject: AlertSubject | null) => {
  useAlertSubject.setState({ subject })
  router.navigate('/alert')
}
