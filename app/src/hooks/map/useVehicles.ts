import { vehiclesQuery } from '@/api/map'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useVehicles = () => useLiveQuery(vehiclesQuery).data?.vehicles
