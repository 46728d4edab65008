import { createContext, use, useLayoutEffect, useState, useSyncExternalStore } from 'react'

import { SECOND_MS } from '@/constants/time'
import { trueNow } from '@/stores/clock'

const USUAL_STEP_MS = 5 * SECOND_MS

/** One timer serves every row of a screen, so that they wake the phone once and are drawn together. */
const createTicker = () => {
  const listeners = new Set<() => void>()
  let timer: ReturnType<typeof setInterval> | undefined
  let isInFront = true
  let tickedAt = 0

  const tick = () => {
    tickedAt = trueNow()
    listeners.forEach((each) => each())
  }
  const restart = () => {
    clearInterval(timer)
    if (isInFront && listeners.size > 0) timer = setInterval(tick, SECOND_MS)
  }
  return {
    /** It stands between ticks. React would redo, in one task, a sliced drawing during which it moved. */
    now: () => {
      if (Math.abs(trueNow() - tickedAt) > 2 * SECOND_MS) tickedAt = trueNow()
      return tickedAt
    },
    setInFront: (inFront: boolean) => {
      isInFront = inFront
      restart()
      if (inFront) tick()
    },
    subscribe: (onTick: () => void) => {
      if (listeners.add(onTick).size === 1) restart()
      return () => {
        listeners.delete(onTick)
        if (listeners.size === 0) restart()
      }
    },
  }
}

export const TickerContext = createContext(createTicker())

/** Stops while its screen is hidden. Rows that watched the focus themselves would all be drawn on leaving. */
export const useScreenTicker = (focused: boolean) => {
  const [ticker] = useState(createTicker)
  useLayoutEffect(() => ticker.setInFront(focused), [focused, ticker])
  return ticker
}

/** Renders again only when the primitive that `select` reads from the time changes. */
export const useClock = <Value extends string | number | boolean | null>(
  select: (nowMs: number) => Value,
) => {
  const { now, subscribe } = use(TickerContext)
  return useSyncExternalStore(subscribe, () => select(now()))
}

export const useNow = (stepMs = USUAL_STEP_MS) => useClock((now) => now - (now % stepMs))
