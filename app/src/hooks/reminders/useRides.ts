import { lineKey } from '@halfpast/contract/lines'
import type { RidesQuery } from '@halfpast/contract/schedule'
import { useQuery } from '@tanstack/react-query'

import { ridesQuery } from '@/api/schedule'
import { boardQuery } from '@/api/stops'
import { onOneRoute } from '@/utils/alerts/ride'
import { ridesOnBoard } from '@/utils/alerts/seen'

/** What can be watched from a stop. Without a connection its kept `board` tells. */
export const useRides = (query: RidesQuery) => {
  const { data, error, errorUpdateCount, refetch } = useQuery(ridesQuery(query))
  const { data: board } = useQuery({ ...boardQuery(query.stopId), enabled: false })
  const onBoard = (board && errorUpdateCount > 0 ? ridesOnBoard(board) : []).filter(
    ({ routeId }) => !query.routeId || routeId === lineKey(query.routeId),
  )

  return {
    board,
    data: data?.rides.map(onOneRoute) ?? (onBoard.length > 0 ? onBoard : undefined),
    error,
    refetch,
  }
}
