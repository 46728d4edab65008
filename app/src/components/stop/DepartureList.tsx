import { View } from 'react-native'

import { Divider } from '@/components/kit/Divider'
import { DepartureRow } from '@/components/stop/DepartureRow'
import { departureKey, type ListedDeparture } from '@/utils/stop/board'

interface Props {
  departures: ListedDeparture[]
  brief?: boolean
}

export const DepartureList = ({ brief, departures }: Props) =>
  departures.map((departure) => (
    <View key={departureKey(departure)}>
      <Divider />
      <DepartureRow
        brief={brief}
        departure={departure}
      />
    </View>
  ))
