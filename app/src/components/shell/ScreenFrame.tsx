import { useIsFocused } from 'expo-router'
import { useDeferredValue, type ReactNode } from 'react'

import { Deferred } from '@/components/kit/Deferred'
import { InFrontContext } from '@/hooks/useInFront'
import { TickerContext, useScreenTicker } from '@/hooks/useNow'

/**
 * Stands around every screen. The router answers a tap in one task, so the new screen is drawn after
 * that, and the old one learns only then that it is hidden.
 */
export const ScreenFrame = ({ children }: { children: ReactNode }) => {
  const inFront = useDeferredValue(useIsFocused())
  return (
    <InFrontContext value={inFront}>
      <TickerContext value={useScreenTicker()}>
        <Deferred>{children}</Deferred>
      </TickerContext>
    </InFrontContext>
  )
}
