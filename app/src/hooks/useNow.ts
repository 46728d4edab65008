import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'

import { SECOND_MS } from '@/constants/time'
import { trueNow } from '@/stores/clock'

const listeners = new Set<() => void>()
let timer: ReturnType<typeof setInterval> | undefined

/** One timer serves every row, so that they wake the phone once and are drawn together. */
const everySecond = (onTick: () => void) => {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((each) => each()), SECOND_MS)
  listeners.add(onTick)
  return () => {
    listeners.delete(onTick)
    if (listeners.size === 0) clearInterval(timer)
  }
}
const never = () => () => {}

/** Renders again only when the primitive that `select` reads from the time changes. */
export const useClock = <Value extends string | number | boolean | null>(
  select: (nowMs: number) => Value,
) => useSyncExternalStore(useIsFocused() ? everySecond : never, () => select(trueNow()))

export const useNow = (stepMs = 5 * SECOND_MS) => useClock((now) => now - (now % stepMs))
