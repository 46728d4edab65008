import { vi } from 'vitest'

/** Stands in for AsyncStorage in the modules imported from now on, and outlives their reloading. */
export const installStorage = (stored: Record<string, unknown> = {}) => {
  const texts = Object.entries(stored).map(
    ([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)] as const,
  )
  const disk = { items: new Map(texts), canRead: true, canWrite: true }

  vi.resetModules()
  vi.doMock('@react-native-async-storage/async-storage', () => ({
    default: {
      getItem: async (key: string) => {
        if (!disk.canRead) throw new Error('The phone is locked')
        return disk.items.get(key) ?? null
      },
      setItem: async (key: string, text: string) => {
        if (!disk.canWrite) throw new Error('The disk is full')
        disk.items.set(key, text)
      },
      multiSet: async (entries: [string, string][]) =>
        entries.forEach(([key, text]) => disk.items.set(key, text)),
      removeItem: async (key: string) => void disk.items.delete(key),
      getAllKeys: async () => [...disk.items.keys()],
      multiRemove: async (keys: string[]) => keys.forEach((key) => disk.items.delete(key)),
    },
  }))
  return disk
}
