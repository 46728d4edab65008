import type { ReactNode } from 'react'

import { TickerContext, useScreenTicker } from '@/hooks/useNow'

/** Gives a screen's countdowns a clock that ticks only while it is in front. */
export const ScreenClock = ({ children }: { children: ReactNode }) => (
  <TickerContext value={useScreenTicker()}>{children}</TickerContext>
)
