import type { TripReply, TripStop } from '@halfpast/contract/live'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { useOutdated } from '@/hooks/useFreshness'
import { useNow } from '@/hooks/useNow'
import { likelyText, sourceText } from '@/utils/trip/tripText'

/** How far to trust a coming arrival: its likely range, and what it rests on. */
export const Trust = ({ stop, trip }: { trip: TripReply; stop: TripStop }) => {
  const source = sourceText(trip, useNow())
  const likely = useOutdated() ? null : likelyText(stop)

  return (
    <View accessible>
      {likely ? <Text weight="medium">{likely}</Text> : null}
      <Text
        size="detail"
        tone="faint"
      >
        {source}
      </Text>
    </View>
  )
}
