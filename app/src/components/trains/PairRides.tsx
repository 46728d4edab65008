import { adelaideDate, MINUTE_MS } from '@halfpast/contract/time'
import type { BetweenReply, LineBadge, PairRide, Station } from '@halfpast/contract/trains'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CardAction } from '@/components/trains/CardAction'
import { PairNotice } from '@/components/trains/PairNotice'
import { RideRow } from '@/components/trains/RideRow'
import { Substitutes } from '@/components/trains/Substitutes'
import { useIsListed } from '@/hooks/useCall'
import { useOutdated } from '@/hooks/useFreshness'
import { useNow } from '@/hooks/useNow'
import { openPlan } from '@/navigation/plan'
import { pairCall } from '@/utils/calls/call'
import { runKey } from '@/utils/runs'
import { rideDetail } from '@/utils/trains/rideText'

interface Props {
  reply: BetweenReply
  mode: LineBadge['mode']
  /** How many trains show before "Later trains". */
  rows: number
}

const placeOf = ({ id, lat, lon, name }: Station) => ({ lat, lon, name, stopId: id })

export const PairRides = ({ mode, reply, rows }: Props) => {
  const { t } = useTranslation('trains')
  const [showsAll, setShowsAll] = useState(false)
  const outdated = useOutdated()
  const isListed = useIsListed()
  const now = useNow(MINUTE_MS)
  const { changeAt, from, later, lines, substitute, to } = reply
  const trains = reply.trains.filter((ride) => isListed(pairCall(ride)))
  const stranded = substitute !== null || reply.trains.every(({ status }) => status === 'cancelled')

  const rowOf = (ride: PairRide) => (
    <RideRow
      key={runKey(ride)}
      detail={rideDetail(ride, reply, outdated, adelaideDate(now))}
      ends={{ from: from.id, to: to.id }}
      ride={ride}
    />
  )

  return (
    <>
      {lines.length === 0 && (
        <PairNotice
          icon="shuffle"
          text={
            changeAt
              ? t('pair.changeAt', { mode, station: changeAt })
              : t('pair.noDirect', { mode })
          }
        />
      )}
      {lines.length > 0 && reply.trains.length === 0 && !substitute && !reply.timetableEnded && (
        <>
          <PairNotice
            icon="moon"
            text={t('pair.none', { mode })}
          />
          {later && isListed(pairCall(later)) && rowOf(later)}
        </>
      )}
      {reply.trains.length > 0 && trains.length === 0 && (
        <PairNotice
          icon="clock"
          text={t('pair.allLeft', { mode })}
        />
      )}
      {trains.slice(0, showsAll ? undefined : rows).map(rowOf)}
      {trains.length > rows && (
        <CardAction
          aria-expanded={showsAll}
          label={showsAll ? t('pair.fewer') : t('pair.more', { mode })}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      {substitute && (
        <Substitutes
          mode={mode}
          substitute={substitute}
        />
      )}
      {stranded && (
        <CardAction
          icon="route"
          label={t('pair.plan')}
          onPress={() =>
            openPlan({ destination: placeOf(to), modeFilter: 'both', origin: placeOf(from) })
          }
        />
      )}
    </>
  )
}
