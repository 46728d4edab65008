import { MINUTE_MS } from '@halfpast/contract/time'
import type { BetweenReply, LineBadge } from '@halfpast/contract/trains'
import { useTranslation } from 'react-i18next'

import { PairNotice } from '@/components/trains/PairNotice'
import { RideRow } from '@/components/trains/RideRow'
import { useIsListed } from '@/hooks/useCall'
import { useDistanceText } from '@/hooks/useDistanceText'
import { useNow } from '@/hooks/useNow'
import { pairCall } from '@/utils/calls/call'
import { runKey } from '@/utils/runs'
import { replacementText, setDownTexts, substituteStopText } from '@/utils/trains/closureText'
import { joined } from '@/utils/trains/rideText'

interface Props {
  reply: BetweenReply
  substitute: NonNullable<BetweenReply['substitute']>
  mode: LineBadge['mode']
}

export const Substitutes = ({ mode, reply: { changeAt, from }, substitute }: Props) => {
  const { t } = useTranslation('trains')
  const distanceText = useDistanceText()
  const isListed = useIsListed()
  const now = useNow(MINUTE_MS)
  const { rides, setDownOnly, stop } = substitute
  const partWay = rides.length === 0 && stop
  const notices = [
    replacementText(substitute, mode, now, { namesLines: changeAt !== null }),
    ...setDownTexts(setDownOnly, from.name),
    partWay && !changeAt && t('replacement.partWay'),
    partWay && t('replacement.stopFor', { near: stop.near, stop: stop.name }),
  ]

  return (
    <>
      <PairNotice
        icon="bus-front"
        text={notices.filter(Boolean).join(' ')}
      />
      {rides
        .filter((ride) => isListed(pairCall(ride)))
        .map((ride) => (
          <RideRow
            key={runKey(ride)}
            detail={joined([substituteStopText(ride.board, distanceText)])}
            ends={{ from: ride.board.id, to: ride.alight.id }}
            ride={ride}
          />
        ))}
    </>
  )
}
