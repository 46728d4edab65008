import { useQuery } from '@tanstack/react-query'

import { signOutDelivery } from '@/api/accountSignOut'
import { usePlatform } from '@/platform/platform'

/** Tells the server of a sign-out that was made offline, whichever screen is open by then. */
export const useSignOutDelivery = () => {
  const { secureStorage } = usePlatform()
  useQuery({ ...signOutDelivery(secureStorage), notifyOnChangeProps: [] })
}
