import type { NavigationState } from 'expo-router/react-navigation'
import { useDeferredValue, type ReactNode } from 'react'

import { TouchShield } from '@/components/kit/TouchShield'
import { useSwipes } from '@/navigation/swipes'

interface Props {
  state: NavigationState
  children: ReactNode
}

const MovesInSlices = ({ children, state }: Props) => {
  const latest = { children, state, swipes: useSwipes().count }
  const deferred = useDeferredValue(latest)
  // A swipe has already taken its screen off the native stack, which must not be handed it again.
  const drawn = deferred.swipes === latest.swipes ? deferred : latest

  return (
    <>
      {drawn.children}
      {drawn.state !== state && (
        // A tap on the old screen would act on the new one.
        <TouchShield />
      )}
    </>
  )
}

/** The root navigator's `layout`. Without it, the router draws a whole move in the task of its tap. */
export const renderMoves = ({ children, state }: Props) => (
  <MovesInSlices state={state}>{children}</MovesInSlices>
)
