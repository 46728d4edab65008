import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { STATUS_TONES, statusText, type ServiceState } from '@/utils/statusText'

/** A status in words and colour, flagged when it is live. An outdated one is neither. */
export const StatusLabel = ({
  outdated,
  service,
}: {
  service: ServiceState
  outdated?: boolean
}) => {
  const cancelled = service.status === 'cancelled'
  const live = !outdated && !cancelled && service.status !== 'scheduled'
  const tone = live || cancelled ? STATUS_TONES[service.status] : 'faint'

  return (
    <View className="flex-row items-center gap-1">
      {live && (
        <Icon
          name="rss"
          size={13}
          tone={tone}
        />
      )}
      <Text
        size="detail"
        tone={tone}
        weight="medium"
      >
        {statusText(service)}
      </Text>
    </View>
  )
}
