/** How many of some rising values are less than `value`, which is also where it stands if it is among them. */
export const countBelow = <Value extends number | string>(
  values: ArrayLike<Value>,
  value: Value,
) => {
  let low = 0
  for (let high = values.length; low < high;) {
    const middle = (low + high) >> 1
    if (values[middle]! < value) low = middle + 1
    else high = middle
  }
  return low
}

/** Like `indexOf`, for rising values. */
export const indexInSorted = <Value extends number | string>(
  values: ArrayLike<Value>,
  value: Value,
) => {
  const index = countBelow(values, value)
  return values[index] === value ? index : -1
}
