/**
 * Plain data as a stream of bytes: the length of its outline, the outline as V8 serialises it, and
 * then each typed array. Those are read straight into shared memory, so no second copy is ever held.
 */
import { DefaultSerializer, Deserializer } from 'node:v8'

import { sharedArray } from './shared'

const TYPES = [Uint8Array, Uint32Array, Int32Array, Float32Array, Float64Array]

const bytesOf = ({ buffer, byteOffset, byteLength }: ArrayBufferView) =>
  new Uint8Array(buffer, byteOffset, byteLength)

class OutlineWriter extends DefaultSerializer {
  readonly arrays: Uint8Array[] = []

  _writeHostObject(array: ArrayBufferView & ArrayLike<number>) {
    const type = TYPES.findIndex((Type) => array instanceof Type)
    if (type < 0) throw new TypeError(`A parcel cannot hold a ${array.constructor.name}`)
    this.writeUint32(type)
    this.writeUint32(array.length)
    this.arrays.push(bytesOf(array))
  }
}

class OutlineReader extends Deserializer {
  readonly arrays: Uint8Array[] = []

  _readHostObject() {
    const array = sharedArray<ArrayBufferView>(TYPES[this.readUint32()]!, this.readUint32())
    this.arrays.push(bytesOf(array))
    return array
  }
}

export const packParcel = (data: unknown): Uint8Array[] => {
  const writer = new OutlineWriter()
  writer.writeHeader()
  writer.writeValue(data)
  const outline = writer.releaseBuffer()
  return [bytesOf(Uint32Array.of(outline.length)), outline, ...writer.arrays]
}

/** Yields each stretch of memory that the stream must fill next. */
function* unpacking() {
  const length = new Uint32Array(1)
  yield bytesOf(length)
  const outline = new Uint8Array(length[0]!)
  yield outline
  const reader = new OutlineReader(outline)
  reader.readHeader()
  const data: unknown = reader.readValue()
  yield* reader.arrays.filter((array) => array.length > 0)
  return data
}

export const unpackParcel = async (chunks: AsyncIterable<Buffer>) => {
  const stretches = unpacking()
  let next = stretches.next()
  let filled = 0
  for await (const chunk of chunks) {
    for (let used = 0; used < chunk.length;) {
      if (next.done) throw new Error('The data runs on past its end')
      const copied = chunk.copy(next.value, filled, used)
      used += copied
      filled += copied
      if (filled === next.value.length) [next, filled] = [stretches.next(), 0]
    }
  }
  if (!next.done) throw new Error('The data is cut off')
  return next.value
}
