import type { NavigationState } from 'expo-router/react-navigation'
import { useDeferredValue, type ReactNode } from 'react'
import { View } from 'react-native'

import { keepsEveryRoute } from '@/navigation/keepsEveryRoute'

interface Props {
  state: NavigationState
  children: ReactNode
}

const MovesInSlices = (latest: Props) => {
  const drawn = useDeferredValue(latest)
  // A screen closes at once: a swipe has already taken it off the native stack, or its data has gone.
  return keepsEveryRoute(drawn.state, latest.state) ? drawn.children : latest.children
}

/** The root navigator's `layout`. Without it, the router draws a whole move in the task of its tap. */
export const renderMoves = ({ children, state }: Props) => (
  <MovesInSlices state={state}>{children}</MovesInSlices>
)

const TabsInSlices = (latest: Props) => {
  const drawn = useDeferredValue(latest)
  return (
    <>
      {drawn.children}
      {drawn.state.index !== latest.state.index && <View className="bg-canvas absolute inset-0" />}
    </>
  )
}

/** For a move that closes a screen and changes tab. The old tab stays covered until the new one is drawn. */
export const renderTabs = ({ children, state }: Props) => (
  <TabsInSlices state={state}>{children}</TabsInSlices>
)
