import { linesQuery } from '@/api/trains'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useLines = () => useLiveQuery(linesQuery)
