import { Fragment, memo, type ComponentProps } from 'react'

import { Divider } from '@/components/kit/Divider'
import { CountdownContext } from '@/components/stop/Countdown'
import { DepartureRow } from '@/components/stop/DepartureRow'
import { useCountdown } from '@/hooks/useCall'
import { toShownMinutes } from '@/utils/calls/present'
import { departureKey, type ListedDeparture } from '@/utils/stop/board'

interface Props {
  departures: ListedDeparture[]
  brief?: boolean
}

const shownOf = (props: ComponentProps<typeof DepartureRow>) => ({
  ...props,
  departure: toShownMinutes(props.departure),
})

/** Most replies move a time by seconds, and a longer or narrower board repeats the rows on screen. */
const ShownRow = memo(
  DepartureRow,
  (before, after) => JSON.stringify(shownOf(before)) === JSON.stringify(shownOf(after)),
)

const Row = (props: { departure: ListedDeparture; brief?: boolean }) => {
  const countdown = useCountdown(props.departure)
  return (
    <CountdownContext value={countdown}>
      <ShownRow
        countsDown={countdown !== null}
        {...props}
      />
    </CountdownContext>
  )
}

export const DepartureList = ({ brief, departures }: Props) =>
  departures.map((departure) => (
    <Fragment key={departureKey(departure)}>
      <Divider />
      <Row
        brief={brief}
        departure={departure}
      />
    </Fragment>
  ))
