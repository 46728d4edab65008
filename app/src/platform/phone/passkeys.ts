import { create, get, isSupported } from 'react-native-passkeys'

import type { Passkeys } from '@/platform/passkeys'

// iOS names a closed prompt in the error's code, and Android in its message.
const nullIfClosed = (error: Error & { code?: string }) => {
  if (/user.?cancelled/i.test(`${error.code} ${error.message}`)) return null
  throw error
}

export const phonePasskeys: Passkeys = {
  isSupported,
  create: (options) => create(options).catch(nullIfClosed),
  assert: (options) => get(options).catch(nullIfClosed),
}
