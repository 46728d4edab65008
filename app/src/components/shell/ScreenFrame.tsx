import { useIsFocused } from 'expo-router'
import { hide as hideSplash } from 'expo-splash-screen'
import { useDeferredValue, useEffect, type ReactNode } from 'react'

import { Deferred } from '@/components/kit/Deferred'
import { InFrontContext } from '@/hooks/useInFront'
import { TickerContext, useScreenTicker } from '@/hooks/useNow'

/** On a phone the router's layouts mount a frame before the first screen, so they cannot end it. */
const EndOfSplash = () => {
  useEffect(hideSplash, [])
  return null
}

/**
 * Stands around every screen. The router answers a tap in one task, so the new screen is drawn after
 * that, and the old one learns only then that it is hidden.
 */
export const ScreenFrame = ({ children }: { children: ReactNode }) => {
  const focused = useIsFocused()
  const inFront = useDeferredValue(focused)
  return (
    <InFrontContext value={inFront}>
      <TickerContext value={useScreenTicker(focused)}>
        <Deferred>
          {children}
          <EndOfSplash />
        </Deferred>
      </TickerContext>
    </InFrontContext>
  )
}
