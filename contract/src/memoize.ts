import QuickLRU from 'quick-lru'

/** Remembers the results of a pure function for at least the `limit` keys used last. */
export const memoize = <Key, Value>(compute: (key: Key) => Value, limit: number) => {
  const known = new QuickLRU<Key, Value>({ maxSize: limit })
  return (key: Key): Value => {
    let value = known.get(key)
    if (value === undefined) {
      value = compute(key)
      known.set(key, value)
    }
    return value
  }
}
