import type { Itinerary } from '@halfpast/contract/plan'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/kit/Button'
import { useLastingPlace } from '@/hooks/place/useLastingPlace'
import { useIsCramped } from '@/hooks/plan/useIsCramped'
import { startGuidance } from '@/stores/guidance'
import type { JourneyPlace } from '@/utils/plan/journey'

export const StartGuidance = ({ option, to }: { option: Itinerary; to: JourneyPlace }) => {
  const { t } = useTranslation('plan')
  const destination = useLastingPlace(to)
  return (
    <Button
      className="flex-1 px-2"
      icon="navigation"
      label={t('itinerary.start')}
      onPress={() => {
        startGuidance(option, destination)
        router.push('/guidance')
      }}
      stacked={useIsCramped()}
    />
  )
}
