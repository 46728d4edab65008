import { createHash } from 'node:crypto'

/** A stream of random numbers that depends only on its key. */
export const randomFor = (key: string) => {
  let state = createHash('sha1').update(key).digest().readUInt32BE() || 1
  const uniform = () => {
    state ^= state << 13
    state ^= state >>> 17
    state ^= state << 5
    return (state >>> 0) / 2 ** 32
  }
  return {
    chance: (probability: number) => uniform() < probability,
    between: (low: number, high: number) => low + uniform() * (high - low),
    exponential: (mean: number) => -mean * Math.log(uniform()),
    normal: (deviation: number) =>
      deviation * Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform()),
  }
}
