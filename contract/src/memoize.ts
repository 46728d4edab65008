/** Remembers the results of a pure function, and starts afresh once it holds `limit` of them. */
export const memoize = <Key, Value>(compute: (key: Key) => Value, limit: number) => {
  const known = new Map<Key, Value>()
  return (key: Key): Value => {
    let value = known.get(key)
    if (value === undefined) {
      if (known.size >= limit) known.clear()
      value = compute(key)
      known.set(key, value)
    }
    return value
  }
}
