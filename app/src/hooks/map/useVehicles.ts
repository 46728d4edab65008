import { vehiclesReplySchema } from '@halfpast/contract/live'

import { request } from '@/api/client'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useVehicles = () =>
  useLiveQuery({
    queryFn: ({ signal }) => request(vehiclesReplySchema, '/vehicles', { signal }),
    queryKey: ['vehicles'],
  }).data?.vehicles
