import type { Itinerary, PlanReply } from '@halfpast/contract/plan'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/kit/Button'
import { SaveRouteButton } from '@/components/saved/SaveRouteButton'
import { useLastingPlace } from '@/hooks/place/useLastingPlace'
import { useSavedJourney } from '@/hooks/saved/useSavedJourney'
import type { Journey } from '@/utils/plan/journey'
import { ridesOf } from '@/utils/plan/options'

interface Props {
  journey: Journey
  option: Itinerary
  plan: PlanReply | undefined
}

export const SaveAndAlert = ({ journey, option, plan }: Props) => {
  const { t } = useTranslation('plan')
  const { modeFilter, priority } = journey
  const origin = useLastingPlace(journey.origin)
  const destination = useLastingPlace(journey.destination)
  const lasting = { destination, modeFilter, origin, priority }
  const savedRouteId = useSavedJourney(lasting)?.id
  const [ride] = ridesOf(option)

  return (
    <>
      <SaveRouteButton
        itinerary={option}
        journey={lasting}
        plan={plan}
      />
      {ride && (
        <Button
          icon="bell"
          label={t('itinerary.setAlert')}
          onPress={() =>
            router.push({
              params: {
                routeId: ride.routeId,
                savedRouteId,
                stopId: ride.fromStopId,
                toStopId: ride.toStopId,
              },
              pathname: '/alert',
            })
          }
          stacked
          variant="soft"
        />
      )}
    </>
  )
}
