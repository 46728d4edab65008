import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser'

import type { Passkeys } from '@/platform/passkeys'

const nullIfClosed = (error: Error) => {
  if (error.name === 'NotAllowedError') return null
  throw error
}

export const browserPasskeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  create: (optionsJSON) =>
    startRegistration({ optionsJSON }).catch((error: Error) =>
      error.name === 'InvalidStateError' ? ('exists' as const) : nullIfClosed(error),
    ),
  assert: (optionsJSON) => startAuthentication({ optionsJSON }).catch(nullIfClosed),
}
