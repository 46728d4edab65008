import { expect, test, vi } from 'vitest'

import { phonePasskeys } from './passkeys'

vi.mock('expo-secure-store', () => ({}))
vi.mock('react-native', () => ({}))
vi.mock('react-native-passkeys', () => ({
  create: (message) => Promise.reject(new Error(message)),
  isSupported: () => true,
}))

test.each([
  ['DomError: InvalidStateError - One of the excluded credentials exists', 'exists'],
  [
    'The operation couldn’t be completed. (com.apple.AuthenticationServices.AuthorizationError error 1006.)',
    'exists',
  ],
  ['UserCancelled', null],
])('a prompt that ends with "%s" gives %s', async (message, outcome) =>
  expect(await phonePasskeys.create(message)).toBe(outcome),
)

test('any other end is a failure', () =>
  expect(phonePasskeys.create('NotConfigured')).rejects.toThrow('NotConfigured'))
