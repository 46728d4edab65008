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
import { replacementText } from '@/utils/trains/lineText'

interface Props {
  substitute: NonNullable<BetweenReply['substitute']>
  mode: LineBadge['mode']
}

export const Substitutes = ({ mode, substitute }: Props) => {
  const { t } = useTranslation('trains')
  const distanceText = useDistanceText()
  const isListed = useIsListed()
  const now = useNow(MINUTE_MS)
  const { rides, stop } = substitute
  const notice = replacementText(substitute, mode, now)

  return (
    <>
      <PairNotice
        icon="bus-front"
        text={
          rides.length === 0 && stop
            ? t('replacement.partWay', { near: stop.near, notice, stop: stop.name })
            : notice
        }
      />
      {rides
        .filter((ride) => isListed(pairCall(ride)))
        .map((ride) => (
          <RideRow
            key={runKey(ride)}
            detail={t('replacement.stop', {
              distance: distanceText(ride.board.meters),
              stop: ride.board.name,
            })}
            ends={{ from: ride.board.id, to: ride.alight.id }}
            ride={ride}
          />
        ))}
    </>
  )
}
