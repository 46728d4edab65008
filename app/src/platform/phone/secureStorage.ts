import * as SecureStore from 'expo-secure-store'

import type { SecureStorage } from '@/platform/secureStorage'

// A backup restored to another phone must not bring the session with it.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const phoneSecureStorage: SecureStorage = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
}
