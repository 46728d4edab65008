import { useEffect, useRef } from 'react'
import type { ScrollView } from 'react-native'

import { usePlanForm } from '@/stores/plan'

/** A ref for the list, which goes back to its best option whenever the rider changes the question. */
export const useTopOnChange = () => {
  const scroller = useRef<ScrollView>(null)
  useEffect(() => usePlanForm.subscribe(() => scroller.current?.scrollTo({ y: 0 })), [])
  return scroller
}
