import type { Itinerary, PlanReply } from '@halfpast/contract/plan'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/kit/Button'
import { LabelSheet } from '@/components/saved/LabelSheet'
import { useSavedJourney } from '@/hooks/saved/useSavedJourney'
import { keptPlans } from '@/stores/keptReplies'
import { addRoute, patchRoute } from '@/stores/savedRoutes'
import { firstRideOf, type SavedJourney } from '@/utils/saved/savedRoute'

interface Props {
  journey: SavedJourney
  itinerary: Itinerary
  plan: PlanReply | undefined
}

export const SaveRouteButton = ({ itinerary, journey, plan }: Props) => {
  const { t } = useTranslation('saved')
  const [isNaming, setIsNaming] = useState(false)
  const saved = useSavedJourney(journey)

  const save = (label: string) => {
    if (saved) return patchRoute(saved.id, { label })
    const id = randomUUID()
    addRoute({ ...journey, id, label, firstRide: firstRideOf(itinerary) })
    if (plan) void keptPlans.keep(id, { ...plan, itineraries: [itinerary], alternatives: [] })
  }

  return (
    <>
      <Button
        aria-label={saved && t('routes.savedAs', { label: saved.label })}
        className="grow"
        icon={saved ? 'bookmark-check' : 'bookmark'}
        label={t(saved ? 'routes.isSaved' : 'routes.saveRoute')}
        onPress={() => setIsNaming(true)}
        variant="soft"
      />
      <LabelSheet
        label={saved?.label ?? ''}
        onClose={() => setIsNaming(false)}
        onSave={save}
        open={isNaming}
        title={t('routes.saveRoute')}
      />
    </>
  )
}
