import { useDeferredValue, type ReactNode } from 'react'

/** Its content follows the first frame and is drawn in slices, so that a tap is answered at once. */
export const Deferred = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) ? children : null
