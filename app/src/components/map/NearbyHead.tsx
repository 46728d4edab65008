import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import type { CardReply } from '@halfpast/contract/map'
import type { StopDetail } from '@halfpast/contract/network'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { Freshness } from '@/components/transit/Freshness'
import { useDistanceText } from '@/hooks/useDistanceText'
import { useFreshness, useOutdated } from '@/hooks/useFreshness'
import { useClock } from '@/hooks/useNow'
import { openStop } from '@/navigation/transit'
import { boardClosureText } from '@/utils/trains/closureText'

interface Props {
  stop: StopDetail
  rider: LatLon | null
  board: CardReply | undefined
}

export const NearbyHead = ({ board, rider, stop }: Props) => {
  const { t } = useTranslation()
  const distance = useDistanceText()
  const outdated = useOutdated()
  const liveNotice = useFreshness()?.notice
  const substitute = board?.substitute ?? null
  const closure = useClock((now) => boardClosureText({ stop, substitute }, now))
  const notices = [closure ?? board?.alert, liveNotice && t(liveNotice)].filter(Boolean)

  return (
    <Touchable
      className="flex-row items-center gap-2 py-2.5"
      onPress={() => openStop(stop.id)}
    >
      <View className="flex-1">
        <Text weight="semibold">{stop.name}</Text>
        {notices.map((notice) => (
          <Text
            key={notice}
            numberOfLines={2}
            size="caption"
            tone="warn"
          >
            {notice}
          </Text>
        ))}
      </View>
      {outdated && <Freshness />}
      {!outdated && rider && (
        <Text
          size="detail"
          tone="faint"
        >
          {distance(metersBetween(rider, stop))}
        </Text>
      )}
      <Icon
        name="chevron-right"
        size={18}
        tone="faint"
      />
    </Touchable>
  )
}
