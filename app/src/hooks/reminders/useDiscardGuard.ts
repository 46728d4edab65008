import { useNavigation } from 'expo-router'
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation'
import { useRef, useState } from 'react'

import { goBack } from '@/utils/goBack'

/** Holds back any way of leaving a changed form until the rider has answered a question. */
export const useDiscardGuard = (isChanged: boolean) => {
  const navigation = useNavigation()
  const [held, setHeld] = useState<NavigationAction>()
  const mayLeave = useRef(false)

  usePreventRemove(isChanged, ({ data: { action } }) =>
    mayLeave.current ? navigation.dispatch(action) : setHeld(action),
  )

  return {
    isAsking: held !== undefined,
    stay: () => setHeld(undefined),
    leave: () => {
      mayLeave.current = true
      setHeld(undefined)
      if (held) navigation.dispatch(held)
      else goBack()
    },
  }
}
