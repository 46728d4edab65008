import type { Schedule } from '@halfpast/contract/schedule'
import { MINUTE_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { CallClock } from '@/components/transit/CallClock'
import { Freshness } from '@/components/transit/Freshness'
import { LiveScope } from '@/components/transit/LiveScope'
import { RoutePill } from '@/components/transit/RoutePill'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { useNow } from '@/hooks/useNow'
import { whenText } from '@/utils/alerts/alertText'
import type { Ride } from '@/utils/alerts/ride'
import { routeOf, type Service, serviceCall } from '@/utils/alerts/services'

interface Props {
  ride: Ride
  schedule: Schedule
  service: Service
}

/** One service's time and stop, from a timetable that is kept on the phone. */
export const KeptDeparture = ({ ride, schedule, service }: Props) => {
  const { t } = useTranslation('saved')
  const now = useNow(MINUTE_MS)
  const call = serviceCall(service)

  return (
    <LiveScope query={{ data: schedule, outdated: true }}>
      <View className="gap-1 pb-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <RoutePill route={routeOf(service, ride)} />
          <Text
            className="shrink"
            weight="semibold"
          >
            {t('alerts.towards', { towards: service.headsign })}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <CallClock
            call={call}
            size="title"
          >
            {whenText(service.leavesAt, now)}
          </CallClock>
          <StatusLabel call={call} />
          <Freshness />
        </View>
        <Text>{t('routes.from', { stop: ride.stopName })}</Text>
      </View>
    </LiveScope>
  )
}
