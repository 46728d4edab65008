import type { Faults } from '../timetable'

const MOST_NAMED = 10
/** A feed with more than this share of a file's rows, or of its trips, at fault is broken. */
export const MOST_FAULTY_SHARE = 0.05

const describe = (file: string, line: number | null, cause: string) =>
  line === null ? `${file}: ${cause}` : `${file}, line ${line}: ${cause}`

export const gtfsError = (...fault: Parameters<typeof describe>) => new Error(describe(...fault))

export const noFaults = (): Faults => ({ count: 0, first: [] })

export const noteFault = (faults: Faults, ...fault: Parameters<typeof describe>) => {
  if (faults.count++ < MOST_NAMED) faults.first.push(describe(...fault))
}

export const joinFaults = (a: Faults, b: Faults): Faults => ({
  count: a.count + b.count,
  first: [...a.first, ...b.first].slice(0, MOST_NAMED),
})

/** The error that refuses a feed which has too many faults to leave out. */
export const tooManyFaults = (summary: string, { first }: Faults) =>
  new Error(`${summary}. The first faults are ${first.join('; ')}`)
