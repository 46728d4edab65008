import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/kit/Banner'
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission'

export const PermissionBanner = () => {
  const { t } = useTranslation(['saved', 'common'])
  const { ask, openSettings, permission } = useNotificationPermission()

  if (permission === 'denied') {
    return (
      <Banner
        action={{ label: t('common:openSettings'), onPress: () => void openSettings() }}
        icon="bell-off"
        text={t('alerts.denied')}
        tone="warn"
      />
    )
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        action={{ label: t('alerts.allow'), onPress: () => void ask() }}
        icon="bell"
        text={t('alerts.undetermined')}
      />
    )
  }
  return null
}
