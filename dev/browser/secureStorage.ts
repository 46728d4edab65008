import type { SecureStorage } from '@/platform/secureStorage'

/** A browser has no keychain, so the preview keeps its secrets in plain localStorage. */
export const browserSecureStorage: SecureStorage = {
  get: async (key) => localStorage.getItem(`secure:${key}`),
  set: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  remove: async (key) => localStorage.removeItem(`secure:${key}`),
}
