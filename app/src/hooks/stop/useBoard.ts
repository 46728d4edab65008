import { boardQuery } from '@/api/stops'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useBoard = (stopId: string, enabled = true) =>
  useLiveQuery({ ...boardQuery(stopId), enabled })
