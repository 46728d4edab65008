/** Computes something once for each immutable source, such as a timetable, and lets both go together. */
export const derived = <Source extends object, Value>(compute: (source: Source) => Value) => {
  const known = new WeakMap<Source, Value>()
  return (source: Source): Value => {
    let value = known.get(source)
    if (value === undefined) {
      value = compute(source)
      known.set(source, value)
    }
    return value
  }
}
