import { useQuery } from '@tanstack/react-query'

import { signInMethodsQuery } from '@/api/account'
import { usePlatform } from '@/platform/platform'

/** The phone's passkey prompts, or null unless both it and the server can use passkeys. */
export const usePasskeys = () => {
  const { passkeys } = usePlatform()
  const isOffered = useQuery(signInMethodsQuery).data?.passkeys
  return isOffered && passkeys.isSupported() ? passkeys : null
}
