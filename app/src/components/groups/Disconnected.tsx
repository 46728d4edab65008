import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/kit/Banner'

/** Stands above groups or posts that could not be brought up to date. */
export const Disconnected = ({ onRetry }: { onRetry: () => unknown }) => {
  const { t } = useTranslation()
  return (
    <Banner
      action={{ label: t('retry'), onPress: () => void onRetry() }}
      icon="wifi-off"
      text={t('offline')}
    />
  )
}
