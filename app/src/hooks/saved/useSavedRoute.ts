import { useSavedRoutes } from '@/stores/savedRoutes'

export const useSavedRoute = (id: string | null | undefined) =>
  useSavedRoutes(({ routes }) => routes.find((route) => route.id === id))
