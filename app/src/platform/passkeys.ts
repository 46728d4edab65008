import type {
  PasskeyAssertion,
  PasskeyCreationOptions,
  PasskeyRegistration,
  PasskeyRequestOptions,
} from '@halfpast/contract/accounts'

/** The system's passkey prompts. Each gives null when the rider closes it. */
export type Passkeys = {
  isSupported(): boolean
  create(options: PasskeyCreationOptions): Promise<PasskeyRegistration | null>
  assert(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null>
}
