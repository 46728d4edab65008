import { useEffect } from 'react'

import { usePlatform } from '@/platform/platform'
import { restoreSession, useSession } from '@/stores/session'

/** Undefined while secure storage is being read, and null when signed out. */
export const useToken = () => {
  const { secureStorage } = usePlatform()
  useEffect(() => void restoreSession(secureStorage), [secureStorage])
  return useSession((session) => session.token)
}
