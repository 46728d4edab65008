import { replaceEqualDeep } from '@tanstack/react-query'
import { useState } from 'react'

/** Plain data that was worked out afresh, with every unchanged part the object that it was before. */
export const useShared = <Value>(value: Value) => {
  const [last, setLast] = useState(value)
  const shared = replaceEqualDeep(last, value)
  if (shared !== last) setLast(shared)
  return shared
}
