import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/kit/Banner'
import { ListRow } from '@/components/kit/ListRow'
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission'
import { usePlatform } from '@/platform/platform'
import { noteAlarmSettingsSeen, usePreferences } from '@/stores/preferences'

export const PermissionBanner = () => {
  const { t } = useTranslation(['saved', 'common'])
  const { ask, openSettings, permission } = useNotificationPermission()
  const { openAlarmSettings } = usePlatform().notifier
  const { hasSeenAlarmSettings } = usePreferences()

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
  if (!openAlarmSettings) return null
  if (!hasSeenAlarmSettings) {
    return (
      <Banner
        action={{
          label: t('common:openSettings'),
          onPress: () => void openAlarmSettings().finally(noteAlarmSettingsSeen),
        }}
        icon="alarm-clock"
        text={t('alerts.inexact')}
        tone="warn"
      />
    )
  }
  // Whether the rider allowed exact alarms cannot be read, so a quieter reminder stays.
  return (
    <ListRow
      detail={t('alerts.exactHint')}
      icon="alarm-clock"
      onPress={() => void openAlarmSettings()}
      title={t('alerts.exact')}
    />
  )
}
