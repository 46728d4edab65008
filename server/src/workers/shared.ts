type TypedArrayType<View> = {
  new (buffer: SharedArrayBuffer): View
  readonly BYTES_PER_ELEMENT: number
}

/** A zeroed typed array that crosses to a worker thread without being copied. */
export const sharedArray = <View>(Type: TypedArrayType<View>, length: number) =>
  new Type(new SharedArrayBuffer(length * Type.BYTES_PER_ELEMENT))

export const sharedCopy = <View extends { set: (values: ArrayLike<number>) => void }>(
  Type: TypedArrayType<View>,
  values: ArrayLike<number>,
) => {
  const copy = sharedArray(Type, values.length)
  copy.set(values)
  return copy
}
