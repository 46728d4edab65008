import { betweenQuery } from '@/api/trains'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useTrainsBetween = (from: string, to: string) => useLiveQuery(betweenQuery(from, to))
