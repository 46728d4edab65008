import { useSavedRoutes } from '@/stores/savedRoutes'
import { isSameJourney, type SavedJourney } from '@/utils/saved/savedRoute'

export const useSavedJourney = (journey: SavedJourney) =>
  useSavedRoutes(({ routes }) => routes.find((route) => isSameJourney(route, journey)))
