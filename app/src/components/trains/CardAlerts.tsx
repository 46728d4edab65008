import type { ServiceAlert } from '@halfpast/contract/live'
import { View } from 'react-native'

import { ServiceAlerts } from '@/components/transit/ServiceAlerts'

export const CardAlerts = ({ alerts }: { alerts: ServiceAlert[] }) =>
  alerts.length > 0 && (
    <View className="-mx-2 gap-2 py-2">
      <ServiceAlerts alerts={alerts} />
    </View>
  )
