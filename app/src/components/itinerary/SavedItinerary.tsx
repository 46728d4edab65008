import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ItineraryView } from '@/components/itinerary/ItineraryView'
import { NoItinerary } from '@/components/itinerary/NoItinerary'
import { EmptyState } from '@/components/kit/EmptyState'
import { Header } from '@/components/kit/Header'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { useSavedRoutePlan } from '@/hooks/saved/useSavedRoutePlan'
import { useNow } from '@/hooks/useNow'
import { replan } from '@/navigation/plan'
import { hasLeft } from '@/utils/plan/options'

/** A saved route: its last results at once, and fresh ones in their place when they come. */
export const SavedItinerary = ({ id }: { id: string }) => {
  const { t } = useTranslation('plan')
  const { query, route } = useSavedRoutePlan(id)
  const nowMs = useNow()
  const [wasFresh, setWasFresh] = useState(false)
  if (query.data && !query.outdated && !wasFresh) setWasFresh(true)
  if (!route) return <NoItinerary />

  const options = query.data?.itineraries ?? []
  const best = options.find((option) => !hasLeft(option, nowMs)) ?? options[0]
  return best ? (
    <ItineraryView
      key={String(wasFresh)}
      chosenId={best.id}
      journey={route}
      options={options}
      plan={query}
      saved={route}
    />
  ) : (
    <Screen header={<Header title={route.label} />}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            action={{ label: t('itinerary.otherOptions'), onPress: () => replan(route) }}
            body={t('problems.no_serviceHint')}
            icon="route-off"
            title={t('problems.no_service')}
          />
        )}
      </Loaded>
    </Screen>
  )
}
