import type {
  PasskeyAssertion,
  PasskeyCreationOptions,
  PasskeyRegistration,
  PasskeyRequestOptions,
} from '@halfpast/contract/accounts'

/** The system's passkey prompts. Each gives null when the rider closes it. */
export type Passkeys = {
  isSupported(): boolean
  /** Gives 'exists' when the phone already holds one of `excludeCredentials`. */
  create(options: PasskeyCreationOptions): Promise<PasskeyRegistration | 'exists' | null>
  assert(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null>
}
