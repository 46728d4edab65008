import { tripQuery } from '@/api/trip'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useTrip = (tripId: string | undefined, date?: string) =>
  useLiveQuery(tripQuery(tripId, date))
