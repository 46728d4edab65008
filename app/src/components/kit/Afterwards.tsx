import { startTransition, useEffect, useState, type ReactNode } from 'react'

/**
 * Its content follows what is around it, in a task of its own, where nested `Deferred` parts would all
 * appear in one. For what does much work as it mounts, such as a map or a list that measures its rows.
 */
export const Afterwards = ({ children }: { children: ReactNode }) => {
  const [isDue, setIsDue] = useState(false)
  useEffect(() => startTransition(() => setIsDue(true)), [])
  return isDue ? children : null
}
