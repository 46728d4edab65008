/** Small secrets, kept apart from the app's other data. */
export type SecureStorage = {
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}
