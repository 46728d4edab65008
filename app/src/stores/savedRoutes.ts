import { z } from 'zod'

import { deleteAlert, putAlert, useAlerts } from '@/stores/alerts'
import { trueNow } from '@/stores/clock'
import { createMemoryStore } from '@/stores/memory'
import { createPersistedStore } from '@/stores/persisted'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'
import { distinctBy } from '@/utils/distinctBy'
import type { Sighting } from '@/utils/facing'
import { facingAt } from '@/utils/saved/commutes'
import {
  type DirectedRoute,
  type SavedJourney,
  type SavedRoute,
  savedRouteSchema,
} from '@/utils/saved/savedRoute'
import { isoOf } from '@/utils/timeText'

/** `routes` is kept in the order of `sortIndex`. */
export const useSavedRoutes = createPersistedStore({
  name: 'savedRoutes',
  schema: z.object({ routes: z.array(savedRouteSchema).default([]) }),
})

const rearrange = (recipe: (routes: SavedRoute[]) => void) =>
  useSavedRoutes.change(({ routes }) => {
    recipe(routes)
    routes.forEach((route, index) => {
      route.sortIndex = index
    })
  })

const takeOut = (routes: SavedRoute[], id: string) => {
  const index = routes.findIndex((route) => route.id === id)
  return index === -1 ? [] : routes.splice(index, 1)
}

export const addRoute = (route: SavedJourney & Pick<SavedRoute, 'firstRide' | 'id' | 'label'>) => {
  const now = trueNow()
  const facing = { isReturn: false, settledAtMs: now }
  const saved = savedRouteSchema.parse({ ...route, createdAt: isoOf(now), facing, sortIndex: 0 })
  rearrange((routes) => routes.push({ ...saved }))
  return saved
}

export const patchRoute = (
  id: string,
  patch: Partial<Pick<SavedRoute, 'facing' | 'isTurned' | 'label'>>,
) =>
  useSavedRoutes.change(({ routes }) => {
    const route = routes.find((each) => each.id === id)
    if (route) Object.assign(route, patch)
  })

export const faceRoutes = (position: Sighting, nowMs: number) => {
  const isSettled = (route: SavedRoute) => facingAt(route, position, nowMs) === route.facing
  if (useSavedRoutes.getState().routes.every(isSettled)) return
  useSavedRoutes.change(({ routes }) => {
    for (const route of routes) route.facing = facingAt(route, position, nowMs)
  })
}

export const turnCommute = ({ id, isReturn }: DirectedRoute) =>
  patchRoute(id, { facing: { isReturn: !isReturn, settledAtMs: trueNow() } })

export const moveRoute = (id: string, toIndex: number) =>
  rearrange((routes) => routes.splice(Math.max(0, toIndex), 0, ...takeOut(routes, id)))

interface DeletedRoute {
  route: SavedRoute
  alerts: DepartureAlert[]
  /** The ids of the routes that stood above it, deleted ones included. */
  above: string[]
}

/** What can still be undone, oldest first. */
export const useDeletedRoutes = createMemoryStore<{ deleted: DeletedRoute[] }>({ deleted: [] })

/** Deletes a route with its alerts. */
export const deleteRoute = (route: SavedRoute) => {
  const { deleted } = useDeletedRoutes.getState()
  const alerts = useAlerts.getState().alerts.filter(({ savedRouteId }) => savedRouteId === route.id)
  const above = [
    ...useSavedRoutes.getState().routes.slice(0, route.sortIndex),
    ...deleted.flatMap((other) => (other.above.includes(route.id) ? [] : other.route)),
  ].map(({ id }) => id)
  const deletion = { above, alerts, route }

  for (const { id } of alerts) deleteAlert(id)
  rearrange((routes) => takeOut(routes, route.id))
  useDeletedRoutes.setState({
    deleted: distinctBy([...deleted, deletion], (each) => each.route.id),
  })
  return deletion
}

export const forgetDeleted = (id: string) =>
  useDeletedRoutes.setState(({ deleted }) => ({
    deleted: deleted.filter(({ route }) => route.id !== id),
  }))

export const restoreRoute = ({ above, alerts, route }: DeletedRoute) => {
  rearrange((routes) => {
    takeOut(routes, route.id)
    routes.splice(routes.filter(({ id }) => above.includes(id)).length, 0, { ...route })
  })
  alerts.forEach(putAlert)
  forgetDeleted(route.id)
}
