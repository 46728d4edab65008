import { replaceEqualDeep } from '@tanstack/react-query'
import { useState } from 'react'

/** Its result always equals what it is given, so a drawing that React abandons does no harm. */
const createSharer = () => {
  let last: unknown
  return <Value>(value: Value) => {
    const shared = replaceEqualDeep(last, value)
    last = shared
    return shared
  }
}

/** Plain data that was worked out afresh, with every unchanged part the object that it was before. */
export const useShared = <Value>(value: Value) => {
  const [share] = useState(createSharer)
  return share(value)
}
