import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { NextReminder } from '@/components/alerts/NextReminder'
import { RideSummary } from '@/components/alerts/RideSummary'
import { Card } from '@/components/kit/Card'
import { Switch } from '@/components/kit/Switch'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission'
import { patchAlert } from '@/stores/alerts'
import { rideText, timingText } from '@/utils/alerts/alertText'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'

export const AlertCard = ({ alert }: { alert: DepartureAlert }) => {
  const { t } = useTranslation('saved')
  const { permission } = useNotificationPermission()
  const { enabled, id } = alert

  return (
    <Card className="mx-4 mb-3 py-1">
      <Touchable
        className="gap-1 pt-2.5"
        onPress={() => router.navigate({ params: { id }, pathname: '/alert' })}
      >
        <RideSummary ride={alert} />
        <Text size="detail">{timingText(alert)}</Text>
      </Touchable>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {enabled && permission === 'granted' ? (
            <NextReminder alert={alert} />
          ) : (
            <Text
              size="detail"
              tone="faint"
            >
              {enabled ? permission && t('alerts.blocked') : t('alerts.off')}
            </Text>
          )}
        </View>
        <Switch
          label={t('alerts.toggle', { ride: rideText(alert) })}
          onChange={(isOn) => patchAlert(id, { enabled: isOn })}
          value={enabled}
        />
      </View>
    </Card>
  )
}
