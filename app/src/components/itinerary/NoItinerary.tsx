import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/kit/EmptyState'
import { Header } from '@/components/kit/Header'
import { Screen } from '@/components/kit/Screen'
import { Skeleton } from '@/components/kit/Skeleton'
import { openPlan } from '@/navigation/plan'
import { useStoresRead } from '@/stores/persisted'

/** For a link to a trip that is no longer open, or to a saved route that has been deleted. */
export const NoItinerary = () => {
  const { t } = useTranslation('plan')
  return (
    <Screen header={<Header title={t('itinerary.title')} />}>
      {useStoresRead() ? (
        <EmptyState
          action={{ label: t('itinerary.plan'), onPress: () => openPlan({}) }}
          icon="route"
          title={t('itinerary.closed')}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  )
}
