import { useIsFocused } from 'expo-router'
import { hide as hideSplash } from 'expo-splash-screen'
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react'

import { Afterwards } from '@/components/kit/Afterwards'
import { Deferred } from '@/components/kit/Deferred'
import { InFrontContext } from '@/hooks/useInFront'
import { TickerContext, useScreenTicker } from '@/hooks/useNow'

let isSplashShown = true

const endSplash = () => {
  isSplashShown = false
  hideSplash()
}

/** On a phone the router's layouts mount a frame before the first screen, so they cannot end it. */
const EndOfSplash = () => {
  useEffect(endSplash, [])
  return null
}

/**
 * Stands around every screen. A tap first shows the move, and then the new screen is drawn and the old
 * one learns that it is hidden. The first screen has no move to wait for.
 */
export const ScreenFrame = ({ children }: { children: ReactNode }) => {
  const focused = useIsFocused()
  const inFront = useDeferredValue(focused)
  const [isFirst] = useState(() => isSplashShown)
  const Later = isFirst ? Deferred : Afterwards

  return (
    <InFrontContext value={inFront}>
      <TickerContext value={useScreenTicker(focused)}>
        <Later>
          {children}
          <EndOfSplash />
        </Later>
      </TickerContext>
    </InFrontContext>
  )
}
