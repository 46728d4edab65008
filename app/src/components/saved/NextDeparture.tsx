import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { CallClock } from '@/components/transit/CallClock'
import { Freshness } from '@/components/transit/Freshness'
import { LiveScope } from '@/components/transit/LiveScope'
import { RoutePill } from '@/components/transit/RoutePill'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { SECOND_MS } from '@/constants/time'
import { useSchedule } from '@/hooks/reminders/useSchedule'
import { useNow } from '@/hooks/useNow'
import { whenText } from '@/utils/alerts/alertText'
import { firstServiceFrom, serviceCall } from '@/utils/alerts/services'
import type { FirstRide } from '@/utils/saved/savedRoute'

/** The first service of a route's first ride that a rider who left now could catch. */
export const NextDeparture = ({ ride }: { ride: FirstRide }) => {
  const { t } = useTranslation('saved')
  const query = useSchedule(ride)
  const now = useNow()
  const service = query.data && firstServiceFrom(query.data, now + ride.reachSec * SECOND_MS)

  if (!service) {
    const absence = query.data ? 'noServices' : 'finding'
    return (
      <Text
        size="detail"
        tone="faint"
      >
        {t(`routes.${query.error ? 'unknown' : absence}`)}
      </Text>
    )
  }

  const call = serviceCall(service)
  return (
    <LiveScope query={query}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1.5">
        <RoutePill route={ride.route} />
        <CallClock call={call}>{whenText(service.leavesAt, now)}</CallClock>
        {query.outdated ? <Freshness /> : <StatusLabel call={call} />}
      </View>
      <Text
        size="detail"
        tone="faint"
      >
        {t('routes.from', { stop: ride.stopName })}
      </Text>
    </LiveScope>
  )
}
