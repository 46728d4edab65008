import { z } from 'zod'

const TIME = /^\d{1,2}:[0-5]\d:[0-5]\d$/
const anyDateSchema = z.iso.date()
const ZERO = '0'.charCodeAt(0)

const digitAt = (text: string, index: number) => (index < 0 ? 0 : text.charCodeAt(index) - ZERO)
const pairBefore = (text: string, end: number) =>
  digitAt(text, end - 2) * 10 + digitAt(text, end - 1)

export const isTime = (text: string) => TIME.test(text)

/** "H:MM:SS" or "HH:MM:SS", which may be past 24:00, as seconds. */
export const parseTime = (text: string) => {
  if (!isTime(text)) throw new Error(`"${text}" is not a time like 08:30:00`)
  const end = text.length
  return pairBefore(text, end - 6) * 3600 + pairBefore(text, end - 3) * 60 + pairBefore(text, end)
}

export const formatTime = (sec: number) =>
  [Math.floor(sec / 3600), Math.floor(sec / 60) % 60, sec % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':')

/** "YYYYMMDD" as "YYYY-MM-DD". */
export const dashedDate = (text: string) => text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')

export const parseDate = (text: string) => {
  const date = dashedDate(text)
  if (!anyDateSchema.safeParse(date).success)
    throw new Error(`"${text}" is not a date like 20270302`)
  return date
}

const parseNumber = (text: string, min: number, max: number) => {
  const value = Number(text)
  if (!(value >= min && value <= max))
    throw new Error(`"${text}" is not a number from ${min} to ${max}`)
  return value
}

export const parseWhole = (text: string, min = 0, max = 2 ** 31 - 1) => {
  const value = parseNumber(text, min, max)
  if (!Number.isInteger(value)) throw new Error(`"${text}" is not a whole number`)
  return value
}

export const parseLat = (text: string) => parseNumber(text, -90, 90)
export const parseLon = (text: string) => parseNumber(text, -180, 180)

/** A `shape_dist_traveled`, in whatever unit the feed uses, or NaN when it gives none. */
export const parseDistance = (text: string) => (text === '' ? NaN : parseNumber(text, 0, 1e9))

export const lookUp = <Value>(known: ReadonlyMap<string, Value>, id: string, kind: string) => {
  const value = known.get(id)
  if (value === undefined) throw new Error(`there is no ${kind} "${id}"`)
  return value
}

/** Gives an id the next index. */
export const register = (indexById: Map<string, number>, id: string, kind: string) => {
  if (indexById.has(id)) throw new Error(`${kind} "${id}" appears twice`)
  indexById.set(id, indexById.size)
}
