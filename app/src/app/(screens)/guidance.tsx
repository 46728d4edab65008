import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Guide } from '@/components/guidance/Guide'
import { EmptyState } from '@/components/kit/EmptyState'
import { Header } from '@/components/kit/Header'
import { Screen } from '@/components/kit/Screen'
import { Skeleton } from '@/components/kit/Skeleton'
import { useLocationAccess } from '@/hooks/location/useLocationAccess'
import { useSystemSettings } from '@/hooks/useSystemSettings'
import { useGuidedJourney } from '@/stores/guidance'

const GuidanceScreen = () => {
  const { t } = useTranslation('guidance')
  const access = useLocationAccess()
  const systemSettings = useSystemSettings()
  const { journey } = useGuidedJourney()

  if (access === 'granted' && journey)
    return (
      <Guide
        key={journey.itinerary.id}
        journey={journey}
      />
    )
  return (
    <Screen header={<Header title={t('title')} />}>
      {access === 'asking' && <Skeleton />}
      {access === 'denied' && (
        <EmptyState
          action={systemSettings}
          body={t('deniedWhy')}
          icon="locate-off"
          title={t('denied')}
        />
      )}
      {access === 'granted' && (
        <EmptyState
          action={{ label: t('plan'), onPress: () => router.dismissTo('/plan') }}
          body={t('noJourneyHint')}
          icon="route"
          title={t('noJourney')}
        />
      )}
    </Screen>
  )
}

export default GuidanceScreen
