import { useState } from 'react'
import { useDebouncedCallback } from 'use-debounce'

const SETTLE_MS = 1000

/**
 * Holds a value as it is from a touch until the list has been still for a moment, so that a refresh
 * cannot swap the card under a finger. A new `subject` is the rider's own doing, and shows at once.
 */
export const useSteadyUnderFinger = <Value>(value: Value, subject: unknown) => {
  const [held, setHeld] = useState<{ value: Value; subject: unknown } | null>(null)
  const release = useDebouncedCallback(() => setHeld(null), SETTLE_MS)
  const steady = held && held.subject === subject ? held.value : value

  return {
    keepHolding: () => {
      if (release.isPending()) release()
    },
    steady,
    touchHandlers: {
      onTouchCancel: () => release(),
      onTouchEnd: () => release(),
      onTouchStart: () => {
        release.cancel()
        setHeld({ subject, value: steady })
      },
    },
  }
}
