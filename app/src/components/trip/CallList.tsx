import type { TripReply, TripStop } from '@halfpast/contract/live'
import { Fragment, startTransition, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CallRow } from '@/components/trip/CallRow'
import { FoldedCalls } from '@/components/trip/FoldedCalls'
import { Track } from '@/components/trip/Track'
import { VehicleRow } from '@/components/trip/VehicleRow'
import { useRouteTones } from '@/hooks/useRouteTones'
import { useThemeColor } from '@/hooks/useThemeColor'
import { canGetOff, nextCallOf, foldsOf, type RideEnds } from '@/utils/trip/ride'
import { stopName } from '@/utils/trip/tripText'

interface Props {
  trip: TripReply
  ends: RideEnds
  onAlight: (call: number, stopId: string) => void
}

export const CallList = ({ ends, onAlight, trip }: Props) => {
  const { t } = useTranslation('trip')
  const [open, setOpen] = useState({ before: false, earlier: false, later: false })
  const { stroke } = useRouteTones(trip.route.color)
  const grey = useThemeColor('line')
  const { cancelled, progress, stops, waitingForIncoming } = trip
  const next = nextCallOf(stops)
  const folds = foldsOf(stops, ends)
  const underWay = !cancelled && (next > 0 || progress !== null || waitingForIncoming)
  const actions = new Map([
    [ends.board, 'getOn'],
    [ends.alight, 'getOff'],
  ] as const)

  const colorAt = (call: number) =>
    !cancelled && call >= next && call <= ends.alight ? stroke : grey
  const setFold = (kind: keyof typeof open, opens: boolean) =>
    startTransition(() => setOpen((before) => ({ ...before, [kind]: opens })))
  const choose = (call: number, stopId: string) => {
    setFold('later', false)
    onAlight(call, stopId)
  }

  const rowOf = (stop: TripStop, call: number) => {
    const name = stopName(trip, stop)
    const vehicleAbove = underWay && call === next
    const track = (
      <Track
        above={call > 0 || vehicleAbove ? colorAt(call) : undefined}
        below={
          call < stops.length - 1 ? colorAt(call === ends.alight ? call + 1 : call) : undefined
        }
      >
        <View
          className={
            actions.has(call)
              ? 'size-4.5 rounded-full border-4'
              : 'size-3.5 rounded-full border-[3px]'
          }
          style={{ borderColor: colorAt(call) }}
        />
      </Track>
    )
    return (
      <>
        {vehicleAbove && (
          <VehicleRow
            above={call > 0 ? grey : undefined}
            below={colorAt(call)}
            nextStop={name}
            trip={trip}
          />
        )}
        <CallRow
          action={actions.get(call)}
          name={name}
          onPress={
            !cancelled && canGetOff(stop, call, ends) ? () => choose(call, stop.stopId) : undefined
          }
          stacksTimes={trip.route.mode === 'bus'}
          stop={stop}
          track={track}
        />
      </>
    )
  }

  return (
    <View>
      {stops.map((stop, call) => {
        const fold = folds.find(({ from, to }) => call >= from && call < to)
        return (
          <Fragment key={`${stop.stopId} ${stop.scheduledAt}`}>
            {fold?.from === call && (
              <FoldedCalls
                color={
                  call > 0 && (open[fold.kind] || fold.to < stops.length)
                    ? colorAt(call)
                    : undefined
                }
                label={t(`fold.${fold.kind}`, { count: fold.to - fold.from })}
                onChange={(opens) => setFold(fold.kind, opens)}
                open={open[fold.kind]}
              />
            )}
            {(!fold || open[fold.kind]) && rowOf(stop, call)}
          </Fragment>
        )
      })}
    </View>
  )
}
