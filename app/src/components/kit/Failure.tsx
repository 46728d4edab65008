import { useTranslation } from 'react-i18next'

import { ApiRefusal, failureTitle } from '@/api/failures'
import { EmptyState } from '@/components/kit/EmptyState'

/** A failed request: the server's own reason, or "No connection". */
export const Failure = ({ error, onRetry }: { error: unknown; onRetry: () => unknown }) => {
  const { t } = useTranslation()
  const action = { label: t('retry'), onPress: () => void onRetry() }

  const isRefusal = error instanceof ApiRefusal
  return (
    <EmptyState
      action={action}
      body={isRefusal ? undefined : t('offlineHint')}
      icon={isRefusal ? 'circle-alert' : 'wifi-off'}
      title={failureTitle(error)}
    />
  )
}
