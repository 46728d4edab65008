import type { Itinerary } from '@halfpast/contract/plan'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/kit/Button'
import { useLastingPlace } from '@/hooks/place/useLastingPlace'
import { useIsCramped } from '@/hooks/plan/useIsCramped'
import { startGuidance } from '@/stores/guidance'
import type { Journey } from '@/utils/plan/journey'

export const StartGuidance = ({ journey, option }: { journey: Journey; option: Itinerary }) => {
  const { t } = useTranslation('plan')
  const destination = useLastingPlace(journey.destination)
  const { modeFilter, priority } = journey
  return (
    <Button
      className="flex-1 px-2"
      icon="navigation"
      label={t('itinerary.start')}
      onPress={() => {
        startGuidance({ destination, itinerary: option, modeFilter, priority })
        router.navigate('/guidance')
      }}
      stacked={useIsCramped()}
    />
  )
}
