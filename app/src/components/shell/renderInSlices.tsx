import type { NavigationState } from 'expo-router/react-navigation'
import { useDeferredValue, type ReactNode } from 'react'

import { keepsEveryRoute } from '@/navigation/keepsEveryRoute'

interface Props {
  state: NavigationState
  children: ReactNode
}

const InSlices = (latest: Props) => {
  const drawn = useDeferredValue(latest)
  // A screen goes at once: a swipe has already taken it off the native stack, or its data has gone.
  return keepsEveryRoute(drawn.state, latest.state) ? drawn.children : latest.children
}

/** A navigator's `layout`. Without it, the router draws a whole move in the task of its tap. */
export const renderInSlices = ({ children, state }: Props) => (
  <InSlices state={state}>{children}</InSlices>
)
