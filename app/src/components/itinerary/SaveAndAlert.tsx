import type { Itinerary, PlanReply } from '@halfpast/contract/plan'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/kit/Button'
import { SaveRouteButton } from '@/components/saved/SaveRouteButton'
import { useLastingPlace } from '@/hooks/place/useLastingPlace'
import { setAlertOn } from '@/navigation/saved'
import { useSavedRoutes } from '@/stores/savedRoutes'
import { subjectOfLeg } from '@/utils/alerts/subject'
import type { Journey } from '@/utils/plan/journey'
import { ridesOf } from '@/utils/plan/options'
import { directedRouteFor } from '@/utils/saved/savedRoute'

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
  const routes = useSavedRoutes((state) => state.routes)
  const route = directedRouteFor(routes, lasting)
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
          onPress={() => setAlertOn({ ...subjectOfLeg(ride), route })}
          stacked
          variant="soft"
        />
      )}
    </>
  )
}
