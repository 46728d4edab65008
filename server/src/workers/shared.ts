/// <reference lib="es2024.sharedmemory" />
type TypedArrayType<View> = {
  new (buffer: SharedArrayBuffer, byteOffset: number, length: number): View
  readonly BYTES_PER_ELEMENT: number
}

/**
 * A zeroed typed array that crosses to a worker thread without being copied. V8 takes a buffer with a
 * `maxByteLength` straight from the system, and gives it back. The C allocator would keep any other.
 * The view is given its length, since one that follows its buffer's is slower.
 */
export const sharedArray = <View>(Type: TypedArrayType<View>, length: number) => {
  const bytes = length * Type.BYTES_PER_ELEMENT
  return new Type(new SharedArrayBuffer(bytes, { maxByteLength: bytes }), 0, length)
}

export const sharedCopy = <View extends { set: (values: ArrayLike<number>) => void }>(
  Type: TypedArrayType<View>,
  values: ArrayLike<number>,
) => {
  const copy = sharedArray(Type, values.length)
  copy.set(values)
  return copy
}
