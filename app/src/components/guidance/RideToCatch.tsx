import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { CallClock } from '@/components/transit/CallClock'
import { RoutePill } from '@/components/transit/RoutePill'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { useClock } from '@/hooks/useNow'
import { spareMinutes } from '@/utils/guidance/journeyCue'
import type { Outlook } from '@/utils/guidance/outlook'
import { durationText } from '@/utils/timeText'

export const RideToCatch = ({ ride, setOffByMs }: NonNullable<Outlook['catching']>) => {
  const { t } = useTranslation('guidance')
  const minutes = useClock((now) => spareMinutes(setOffByMs, now))

  return (
    <View className="bg-surface gap-1 rounded-xl px-3 py-2.5">
      <View className="flex-row items-center gap-2">
        <RoutePill route={ride.route} />
        <Text
          className="flex-1"
          numberOfLines={2}
        >
          {t('towards', { headsign: ride.headsign })}
        </Text>
        <CallClock call={ride.departure} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <StatusLabel call={ride.departure} />
        {ride.departure.status !== 'cancelled' && (
          <Text
            tone={minutes > 0 ? 'ink' : 'warn'}
            weight="semibold"
          >
            {minutes > 0 ? t('spare', { duration: durationText(minutes) }) : t('noSpare')}
          </Text>
        )}
      </View>
    </View>
  )
}
