import type { BetweenReply, LineBadge } from '@halfpast/contract/trains'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CardAction } from '@/components/trains/CardAction'
import { PairNotice } from '@/components/trains/PairNotice'
import { RideRow } from '@/components/trains/RideRow'
import { useToday } from '@/hooks/plan/useToday'
import { useIsListed } from '@/hooks/useCall'
import { useOutdated } from '@/hooks/useFreshness'
import { pairCall } from '@/utils/calls/call'
import { runKey } from '@/utils/runs'
import { clockOf } from '@/utils/timeText'
import { leadOf } from '@/utils/trains/pairLead'
import { cancelledText, joined, rideWords } from '@/utils/trains/rideText'
import { whenText } from '@/utils/trains/whenText'

export interface PairListProps {
  reply: BetweenReply
  mode: LineBadge['mode']
  /** How many trains follow the lead before "Later trains". */
  rows: number
}

export const OtherTrains = ({ mode, reply, rows }: PairListProps) => {
  const { t } = useTranslation('trains')
  const [showsAll, setShowsAll] = useState(false)
  const outdated = useOutdated()
  const isListed = useIsListed()
  const today = useToday()
  const { from, later, to } = reply
  const listed = reply.trains.filter((ride) => isListed(pairCall(ride)))
  const lead = leadOf(reply, isListed)
  const others = listed.filter((ride) => ride !== lead)
  const nightsLast = listed.find(({ last }) => last)

  return (
    <>
      {others.slice(0, showsAll ? undefined : rows).map((ride) => {
        const { last, stopping, towards, where } = rideWords(ride, reply, outdated)
        return (
          <RideRow
            key={runKey(ride)}
            detail={
              ride.status === 'cancelled'
                ? cancelledText(ride, reply, today)
                : joined([last, stopping, where])
            }
            ends={{ from: from.id, to: to.id }}
            ride={ride}
            towards={towards}
          />
        )
      })}
      {nightsLast && later && (
        <PairNotice
          icon="moon"
          text={t('pair.last', {
            mode,
            time: clockOf(nightsLast.departAt),
            when: whenText(later.departAt, today),
          })}
        />
      )}
      {others.length > rows && (
        <CardAction
          aria-expanded={showsAll}
          label={showsAll ? t('pair.fewer') : t('pair.more', { mode })}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </>
  )
}
