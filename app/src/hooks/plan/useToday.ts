import { adelaideDate } from '@halfpast/contract/time'

import { useClock } from '@/hooks/useNow'

export const useToday = () => useClock(adelaideDate)
