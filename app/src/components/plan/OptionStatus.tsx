import type { Itinerary } from '@halfpast/contract/plan'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { ridesOf } from '@/utils/plan/options'

/** The status of the first ride that is off its timetable, or else of the first ride. */
export const OptionStatus = ({ option }: { option: Itinerary }) => {
  const rides = ridesOf(option)
  const ride =
    rides.find(({ departure }) => ['late', 'early', 'cancelled'].includes(departure.status)) ??
    rides[0]
  if (!ride) return null
  return (
    <View className="flex-row items-center gap-1.5">
      {ride !== rides[0] && (
        <Text
          size="detail"
          tone="faint"
        >
          {ride.route.name}
        </Text>
      )}
      <StatusLabel call={ride.departure} />
    </View>
  )
}
