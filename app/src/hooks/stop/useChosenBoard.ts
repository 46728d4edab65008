import type { DeparturesReply } from '@halfpast/contract/live'
import { hashKey } from '@tanstack/react-query'

import { chosenBoardQuery } from '@/api/stops'
import { useBoard } from '@/hooks/stop/useBoard'
import { useLiveQuery, type LiveQuery } from '@/hooks/useLiveQuery'
import { narrowed, type BoardChoice } from '@/utils/stop/board'

/**
 * A stop, and its board as the rider chose it. Until that comes, or offline, the rows of the
 * ordinary board that fit the choice stand in.
 */
export const useChosenBoard = (stopId: string, choice: BoardChoice) => {
  const isOrdinary = Object.values(choice).every((value) => value === undefined)
  const ordinary = useBoard(stopId, isOrdinary)
  const options = chosenBoardQuery(stopId, choice)
  const chosen = useLiveQuery({
    ...options,
    enabled: !isOrdinary,
    // The length comes last in the key, and a shorter list is the start of a longer one.
    placeholderData: (shorter, query) =>
      query && hashKey(query.queryKey.slice(0, -1)) === hashKey(options.queryKey.slice(0, -1))
        ? shorter
        : undefined,
  })

  const stop = ordinary.data?.stop
  if (isOrdinary) return { query: ordinary, stop }
  const standIn = chosen.data ? undefined : narrowed(ordinary.data, choice)
  const query: LiveQuery<DeparturesReply> = standIn ? { ...ordinary, data: standIn } : chosen
  return { query, stop }
}
