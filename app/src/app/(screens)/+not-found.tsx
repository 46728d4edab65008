import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/kit/EmptyState'
import { Screen } from '@/components/kit/Screen'

const NotFoundScreen = () => {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        action={{ label: t('toMap'), onPress: () => router.replace('/') }}
        icon="signpost"
        title={t('notFound')}
      />
    </Screen>
  )
}

export default NotFoundScreen
