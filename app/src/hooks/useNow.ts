import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'

import { SECOND_MS } from '@/constants/time'
import { trueNow } from '@/stores/clock'

const everySecond = (onTick: () => void) => {
  const timer = setInterval(onTick, SECOND_MS)
  return () => clearInterval(timer)
}
const never = () => () => {}

/** Renders again only when the primitive that `select` reads from the time changes. */
export const useClock = <Value extends string | number | boolean | null>(
  select: (nowMs: number) => Value,
) => useSyncExternalStore(useIsFocused() ? everySecond : never, () => select(trueNow()))

export const useNow = (stepMs = 5 * SECOND_MS) => useClock((now) => now - (now % stepMs))
