import { useQuery } from '@tanstack/react-query'

import { stationsQuery } from '@/api/trains'

export const useStations = () => useQuery(stationsQuery)
