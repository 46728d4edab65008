import { z } from 'zod'

import { deleteAlert, putAlert, useAlerts } from '@/stores/alerts'
import { trueNow } from '@/stores/clock'
import { createPersistedStore } from '@/stores/persisted'
import { type SavedRoute, savedRouteSchema } from '@/utils/saved/savedRoute'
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

export const addRoute = (route: Omit<SavedRoute, 'sortIndex' | 'createdAt'>) => {
  const createdAt = isoOf(trueNow())
  const saved = savedRouteSchema.parse({ ...route, sortIndex: 0, createdAt })
  rearrange((routes) => routes.push({ ...saved }))
  return saved
}

export const patchRoute = (id: string, patch: Partial<Pick<SavedRoute, 'label' | 'firstRide'>>) =>
  useSavedRoutes.change(({ routes }) => {
    const route = routes.find((each) => each.id === id)
    if (route) Object.assign(route, patch)
  })

export const moveRoute = (id: string, toIndex: number) =>
  rearrange((routes) => routes.splice(Math.max(0, toIndex), 0, ...takeOut(routes, id)))

/** Deletes a route with its alerts, and returns what `restoreRoute` needs to undo that. */
export const deleteRoute = (route: SavedRoute) => {
  const alerts = useAlerts.getState().alerts.filter(({ savedRouteId }) => savedRouteId === route.id)
  for (const { id } of alerts) deleteAlert(id)
  rearrange((routes) => takeOut(routes, route.id))
  return { route, alerts }
}

export type DeletedRoute = ReturnType<typeof deleteRoute>

export const restoreRoute = ({ route, alerts }: DeletedRoute) => {
  rearrange((routes) => {
    takeOut(routes, route.id)
    routes.splice(route.sortIndex, 0, { ...route })
  })
  alerts.forEach(putAlert)
}
