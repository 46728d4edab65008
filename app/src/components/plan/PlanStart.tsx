import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { healthQuery } from '@/api/health'
import { EmptyState } from '@/components/kit/EmptyState'
import { Failure } from '@/components/kit/Failure'
import { Skeleton } from '@/components/kit/Skeleton'
import { LocationSettings } from '@/components/map/LocationSettings'
import { KnownPlaces } from '@/components/place/KnownPlaces'
import { PlanHead } from '@/components/plan/PlanHead'
import type { LocationProblem } from '@/hooks/plan/useJourney'
import { useLiveQuery } from '@/hooks/useLiveQuery'
import { chooseEnd } from '@/navigation/plan'
import { changePlan, usePlanForm } from '@/stores/plan'

/** The Plan tab while an end is still unknown. */
export const PlanStart = ({ locationProblem }: { locationProblem: LocationProblem }) => {
  const { t } = useTranslation('plan')
  const { destination, origin } = usePlanForm()
  // Says so at once when planning cannot work, rather than after the rider has chosen two places.
  const server = useLiveQuery({ ...healthQuery, refetchInterval: false, staleTime: 0 })

  const next = () => {
    if (server.error)
      return (
        <Failure
          error={server.error}
          onRetry={server.refetch}
        />
      )
    if (locationProblem && (origin === 'here' || destination === 'here')) {
      const end = origin === 'here' ? 'origin' : 'destination'
      return (
        <EmptyState
          action={{ label: t(`ends.${end}.choose`), onPress: () => chooseEnd(end) }}
          body={t(`problems.${locationProblem}`)}
          icon="locate-off"
          title={t(`ends.${end}.question`)}
        >
          <LocationSettings problem={locationProblem} />
        </EmptyState>
      )
    }
    if (origin && destination)
      return (
        <Skeleton
          height={124}
          rows={3}
        />
      )
    return (
      <KnownPlaces
        onPick={(place) => changePlan(destination ? { origin: place } : { destination: place })}
      />
    )
  }

  return (
    <ScrollView contentContainerClassName="px-4 pb-6">
      <PlanHead canLocate={!locationProblem} />
      <View className="px-1">{next()}</View>
    </ScrollView>
  )
}
