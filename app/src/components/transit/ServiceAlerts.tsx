import type { ServiceAlert } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Fold } from '@/components/kit/Fold'
import { Text } from '@/components/kit/Text'
import { AlertBody } from '@/components/transit/AlertBody'

interface Props {
  /** Each stands out as a banner of its own. */
  alerts?: ServiceAlert[]
  /** All share one quiet line. */
  folded?: ServiceAlert[]
}

export const ServiceAlerts = ({ alerts, folded }: Props) => {
  const { t } = useTranslation()
  return (
    <>
      {alerts?.map((alert) => (
        <Fold
          key={alert.id}
          icon="triangle-alert"
          title={alert.header}
          tone="warn"
        >
          <AlertBody alert={alert} />
        </Fold>
      ))}
      {folded && folded.length > 0 ? (
        <Fold
          icon="info"
          title={t('alerts.more', { count: folded.length })}
        >
          {folded.map((alert) => (
            <View key={alert.id}>
              <Text
                size="detail"
                weight="semibold"
              >
                {alert.header}
              </Text>
              <AlertBody alert={alert} />
            </View>
          ))}
        </Fold>
      ) : null}
    </>
  )
}
