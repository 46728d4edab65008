import { router, type ErrorBoundaryProps } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/kit/EmptyState'
import { Screen } from '@/components/kit/Screen'
import { usePlatform } from '@/platform/platform'

export const CrashScreen = ({ error, retry }: ErrorBoundaryProps) => {
  const { t } = useTranslation()
  const { reportCrash } = usePlatform()
  useEffect(() => {
    reportCrash(error)
  }, [error, reportCrash])

  const startAgain = () => void retry().then(() => router.replace('/'))

  return (
    <Screen>
      <EmptyState
        action={{ label: t('toMap'), onPress: startAgain }}
        body={t('crashHint')}
        icon="triangle-alert"
        title={t('crash')}
      />
    </Screen>
  )
}
