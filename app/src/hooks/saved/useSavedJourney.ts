import { useSavedRoutes } from '@/stores/savedRoutes'
import { routeFor, type SavedJourney } from '@/utils/saved/savedRoute'

export const useSavedJourney = (journey: SavedJourney) =>
  useSavedRoutes(({ routes }) => routeFor(routes, journey))
