import { defineSheet } from '@/navigation/defineSheet'
import type { SavedRoute } from '@/utils/saved/savedRoute'

export interface LabelQuestion {
  initial: string
  onType: (text: string) => void
  onSave: (label: string) => void
}

export const saveRouteSheet = defineSheet<LabelQuestion>('/save-route')

export interface RouteEdit extends LabelQuestion {
  route: SavedRoute
  onDelete: () => void
}

export const editRouteSheet = defineSheet<RouteEdit>('/edit-route')
