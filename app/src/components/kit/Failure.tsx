import { useTranslation } from 'react-i18next'

import { ApiRefusal } from '@/api/client'
import { EmptyState } from '@/components/kit/EmptyState'

/** A failed request: the server's own reason, or "No connection". */
export const Failure = ({ error, onRetry }: { error: unknown; onRetry: () => unknown }) => {
  const { t } = useTranslation()
  const action = { label: t('retry'), onPress: () => void onRetry() }

  return error instanceof ApiRefusal ? (
    <EmptyState
      action={action}
      icon="circle-alert"
      title={error.message}
    />
  ) : (
    <EmptyState
      action={action}
      body={t('offlineHint')}
      icon="wifi-off"
      title={t('offline')}
    />
  )
}
