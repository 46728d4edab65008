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
import { FreshnessContext } from '@/hooks/useFreshness'
import { useClock } from '@/hooks/useNow'
import { openStop } from '@/navigation/transit'
import type { ReplyFreshness } from '@/utils/freshness'
import { boardClosureText } from '@/utils/trains/closureText'

interface Props extends Partial<Pick<CardReply, 'alert' | 'substitute'>> {
  stop: StopDetail
  rider: LatLon | null
  liveNotice?: ReplyFreshness['notice']
  /** Set while the card is outdated. */
  lastKnown?: ReplyFreshness
}

export const NearbyHead = ({
  alert,
  lastKnown,
  liveNotice,
  rider,
  stop,
  substitute = null,
}: Props) => {
  const { t } = useTranslation()
  const distance = useDistanceText()
  const closure = useClock((now) => boardClosureText({ stop, substitute }, now))
  const notices = [closure ?? alert, liveNotice && t(liveNotice)].filter(Boolean)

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
      {lastKnown && (
        <FreshnessContext value={lastKnown}>
          <Freshness />
        </FreshnessContext>
      )}
      {!lastKnown && rider && (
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
