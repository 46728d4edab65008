import type { Itinerary, PlanReply } from '@halfpast/contract/plan'
import { randomUUID } from 'expo-crypto'
import { useTranslation } from 'react-i18next'

import { keepNewRoute } from '@/api/savedPlan'
import { Button } from '@/components/kit/Button'
import { useLabelQuestion } from '@/hooks/saved/useLabelQuestion'
import { useSavedJourney } from '@/hooks/saved/useSavedJourney'
import { saveRouteSheet } from '@/navigation/saved'
import { addRoute, patchRoute, useSavedRoutes } from '@/stores/savedRoutes'
import { firstRideOf, routeFor, type SavedJourney } from '@/utils/saved/savedRoute'

interface Props {
  journey: SavedJourney
  itinerary: Itinerary
  plan: PlanReply | undefined
}

export const SaveRouteButton = ({ itinerary, journey, plan }: Props) => {
  const { t } = useTranslation('saved')
  const saved = useSavedJourney(journey)

  const naming = useLabelQuestion(saved?.label ?? '', (label) => {
    // Looked up afresh: the sheet stays open after a failed write, and may save again.
    const known = routeFor(useSavedRoutes.getState().routes, journey)
    if (known) return patchRoute(known.id, { label })
    const route = addRoute({
      ...journey,
      id: randomUUID(),
      label,
      firstRide: firstRideOf(itinerary),
    })
    if (plan) void keepNewRoute(route, itinerary, plan)
  })

  return (
    <Button
      aria-label={saved && t('routes.savedAs', { label: saved.label })}
      icon={saved ? 'bookmark-check' : 'bookmark'}
      label={t(saved ? 'routes.isSaved' : 'routes.saveRoute')}
      onPress={() => saveRouteSheet.open(naming)}
      stacked
      variant="soft"
    />
  )
}
