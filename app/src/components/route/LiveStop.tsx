import type { RouteLiveReply, RouteStop } from '@halfpast/contract/routeMap'
import { createContext, use } from 'react'
import { View } from 'react-native'

import { StopRow } from '@/components/route/StopRow'
import { VehicleMark } from '@/components/route/VehicleMark'
import { Way } from '@/components/route/Way'
import { useReplyTime } from '@/hooks/map/useReplyTime'
import { vehicleFreshness, vehiclesIn } from '@/utils/map/vehicleSource'
import { nextCallAt } from '@/utils/route/rows'
import { runKey } from '@/utils/runs'

/** Passed through the list, a reply would have all its rows drawn in one task. */
export const RouteLiveContext = createContext<RouteLiveReply | undefined>(undefined)

const vehiclesAt = ({ asOf, vehicles, vehicleStops }: RouteLiveReply, { key }: RouteStop) =>
  vehiclesIn({ asOf, vehicles: vehicles.filter((_, at) => vehicleStops[at] === key) })

interface Props {
  stop: RouteStop
  stops: RouteStop[]
  index: number
  isNearest: boolean
}

/** A stop of a route, with the vehicles that are coming to it and its next service. */
export const LiveStop = ({ index, isNearest, stop, stops }: Props) => {
  const live = use(RouteLiveContext)
  const now = useReplyTime(live)
  const marks = (live ? vehiclesAt(live, stop) : []).flatMap((vehicle) => {
    const freshness = vehicleFreshness(vehicle, now)
    if (freshness === 'hidden') return []
    return (
      <VehicleMark
        key={runKey(vehicle)}
        faded={freshness === 'faded'}
        stopName={stop.name}
        vehicle={vehicle}
      />
    )
  })

  return (
    <View className="flex-row pr-4 pl-2">
      <Way
        index={index}
        marks={marks}
        stops={stops}
      />
      <StopRow
        changed={live?.changedStops.includes(stop.key) ?? false}
        isNearest={isNearest}
        next={live && nextCallAt(live, stop.key)}
        stop={stop}
        timetableEnded={live?.timetableEnded ?? false}
      />
    </View>
  )
}
