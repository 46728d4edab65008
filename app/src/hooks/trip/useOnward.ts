import { onwardQuery } from '@/api/trip'
import { useLiveQuery } from '@/hooks/useLiveQuery'
import type { Run } from '@/utils/runs'

export const useOnward = (run: Run, call: number) => useLiveQuery(onwardQuery(run, call))
