import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { ItineraryView } from '@/components/itinerary/ItineraryView'
import { NoItinerary } from '@/components/itinerary/NoItinerary'
import { EmptyState } from '@/components/kit/EmptyState'
import { Header } from '@/components/kit/Header'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { useOpenedRoute } from '@/hooks/saved/useOpenedRoute'
import { useSavedRoute } from '@/hooks/saved/useSavedRoute'
import { replan } from '@/navigation/plan'
import type { SavedRouteParams } from '@/navigation/saved'
import { routeTitle } from '@/utils/saved/routeText'
import { directed, type DirectedRoute } from '@/utils/saved/savedRoute'

const ComingItinerary = ({ route }: { route: DirectedRoute }) => {
  const { t } = useTranslation('plan')
  const { options, search, stamp } = useOpenedRoute(route)
  const isEmpty = !search.error && search.data?.itineraries.length === 0

  return options[0] ? (
    <ItineraryView
      chosenId={options[0].id}
      journey={route}
      options={options}
      plan={stamp}
      saved={{ label: routeTitle(route) }}
    />
  ) : (
    <Screen header={<Header title={routeTitle(route)} />}>
      <Loaded query={{ ...search, data: isEmpty ? search.data : undefined }}>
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

/** A saved route opens on the trip that its card shows, and moves on as trips leave. */
export const SavedItinerary = ({ id }: { id: string }) => {
  const route = useSavedRoute(id)
  const { way } = useLocalSearchParams<SavedRouteParams>()
  return route ? <ComingItinerary route={directed(route, way === 'back')} /> : <NoItinerary />
}
