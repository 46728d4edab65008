import { router } from 'expo-router'

import type { Run } from '@/utils/runs'

export const openStop = (id: string) => router.navigate({ params: { id }, pathname: '/stop/[id]' })

export const openRoute = (id: string) =>
  router.navigate({ params: { id }, pathname: '/route/[id]' })

/** `from` and `to` are the stops or stations where the rider gets on and off. */
export const openTrip = (run: Run, ride: { from?: string; to?: string; call?: number } = {}) =>
  router.navigate({
    params: { date: run.serviceDate, id: run.tripId, ...ride },
    pathname: '/trip/[id]',
  })
