import { replaceEqualDeep } from '@tanstack/react-query'
import { memo } from 'react'
import { View } from 'react-native'

import { Divider } from '@/components/kit/Divider'
import { DepartureRow } from '@/components/stop/DepartureRow'
import { departureKey, type ListedDeparture } from '@/utils/stop/board'

interface Props {
  departures: ListedDeparture[]
  brief?: boolean
}

/** A longer or narrower board is another reply, whose rows are mostly on screen already. */
const Row = memo(DepartureRow, (before, after) => replaceEqualDeep(before, after) === before)

export const DepartureList = ({ brief, departures }: Props) =>
  departures.map((departure) => (
    <View key={departureKey(departure)}>
      <Divider />
      <Row
        brief={brief}
        departure={departure}
      />
    </View>
  ))
