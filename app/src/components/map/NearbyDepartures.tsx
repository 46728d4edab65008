import type { CardReply } from '@halfpast/contract/map'
import { useTranslation } from 'react-i18next'

import { failureTitle } from '@/api/failures'
import { Skeleton } from '@/components/kit/Skeleton'
import { Text } from '@/components/kit/Text'
import { DepartureList } from '@/components/stop/DepartureList'
import { useIsListed } from '@/hooks/useCall'
import type { LiveQuery } from '@/hooks/useLiveQuery'
import { trainsOrBuses } from '@/utils/stop/board'

interface Props {
  board: LiveQuery<CardReply>
  rows: number
}

const NoRows = ({ board: { data, error, outdated }, rows }: Props) => {
  const { t } = useTranslation(['stop', 'map'])

  if (!error && (!data || outdated))
    return (
      <Skeleton
        height={52}
        rows={rows}
      />
    )
  if (!error && data?.timetableEnded) return null

  return (
    <Text
      className="py-4"
      tone="faint"
    >
      {error ? failureTitle(error) : t(data?.onlyReserved ? 'map:onlyReserved' : 'empty')}
    </Text>
  )
}

export const NearbyDepartures = ({ board, rows }: Props) => {
  const isListed = useIsListed()
  const departures = board.data ? trainsOrBuses(board.data).filter(isListed) : []

  return departures.length > 0 ? (
    <DepartureList
      brief
      departures={departures.slice(0, rows)}
    />
  ) : (
    <NoRows
      board={board}
      rows={rows}
    />
  )
}
