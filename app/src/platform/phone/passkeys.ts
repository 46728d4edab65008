import { canUseBiometricAuthentication } from 'expo-secure-store'
import { Platform } from 'react-native'
import { create, get, isSupported } from 'react-native-passkeys'

import type { Passkeys } from '@/platform/passkeys'

// iOS names a closed prompt in the error's code, and Android in its message.
const nullIfClosed = (error: Error & { code?: string }) => {
  if (/user.?cancelled/i.test(`${error.code} ${error.message}`)) return null
  throw error
}

// Android passes WebAuthn's name on, and iOS only the number of `matchedExcludedCredential`.
const EXCLUDED = /InvalidStateError|AuthorizationError\D+1006/

export const phonePasskeys: Passkeys = {
  // On iOS the library refuses every prompt without Face ID or Touch ID, passcode or not.
  isSupported: () => isSupported() && (Platform.OS !== 'ios' || canUseBiometricAuthentication()),
  create: (options) =>
    create(options).catch((error: Error) =>
      EXCLUDED.test(error.message) ? ('exists' as const) : nullIfClosed(error),
    ),
  assert: (options) => get(options).catch(nullIfClosed),
}
