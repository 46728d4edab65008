import { sharedArray } from './shared'

/** A list of strings outside the heap. String i is the UTF-8 in `bytes[start[i] .. start[i + 1])`. */
export type SharedStrings = { start: Uint32Array; bytes: Uint8Array }

export const shareStrings = (strings: readonly string[]): SharedStrings => {
  const start = sharedArray(Uint32Array, strings.length + 1)
  strings.forEach((text, i) => (start[i + 1] = start[i]! + Buffer.byteLength(text)))
  const bytes = sharedArray(Uint8Array, start.at(-1)!)
  Buffer.from(bytes.buffer).write(strings.join(''))
  return { start, bytes }
}

export const stringAt = ({ start, bytes }: SharedStrings, i: number): string =>
  Buffer.from(bytes.buffer, start[i], start[i + 1]! - start[i]!).toString()
