import { isUtf8 } from 'node:buffer'

import { csvParseRows } from 'd3-dsv'

import { reasonOf } from '../../util/reasonOf'
import type { Faults } from '../timetable'
import { gtfsError, MOST_FAULTY_SHARE, noteFault, tooManyFaults } from './faults'

/** The text files of a GTFS feed, by name. */
export type GtfsFiles = ReadonlyMap<string, Uint8Array>

export type Row = readonly string[]

/** Reads one column of a row, without the spaces around it. A row may omit its last, empty cells. */
type Column = (row: Row) => string

type Header = {
  /** A column that must be there, with a value in every row. */
  required: (name: string) => Column
  /** A column that gives "" when it is absent or empty. */
  optional: (name: string) => Column
}

const CHUNK_BYTES = 1 << 16
const LINE_FEED = 10
const CARRIAGE_RETURN = 13
/** Even a short file may have this many rows at fault, if it has others. */
const FEW_FAULTS = 5

/** A large file would outgrow a string. GTFS allows no line break inside a value, so any line end is a safe cut. */
function* wholeLines(bytes: Uint8Array) {
  for (let start = 0; start < bytes.length;) {
    const end = bytes.indexOf(LINE_FEED, start + CHUNK_BYTES) + 1 || bytes.length
    yield new TextDecoder().decode(bytes.subarray(start, end))
    start = end
  }
}

/** A file has no more rows than this. Columns of this length never grow, and what they leave unused takes no memory. */
export const mostRowsIn = (files: GtfsFiles, file: string) => {
  const { buffer, byteOffset, length } = files.get(file) ?? new Uint8Array()
  const bytes = Buffer.from(buffer, byteOffset, length)
  let count = 0
  for (const end of [LINE_FEED, CARRIAGE_RETURN])
    for (let at = bytes.indexOf(end); at >= 0; at = bytes.indexOf(end, at + 1)) count++
  return count
}

const headerOf = (cells: Row): Header => {
  const names = cells.map((name) => name.trim().toLowerCase())
  return {
    optional: (name) => {
      const index = names.indexOf(name)
      return index === -1 ? () => '' : (row) => row[index]?.trim() ?? ''
    },
    required: (name) => {
      const index = names.indexOf(name)
      if (index === -1) throw new Error(`the comma-separated header has no column ${name}`)
      return (row) => {
        const value = row[index]?.trim()
        if (!value) throw new Error(`${name} is empty`)
        return value
      }
    },
  }
}

const isBlank = (cell: string) => cell.trim() === ''

/**
 * Reads a file row by row. `open` picks its columns from the header and returns what to do with
 * each row. A row on which that throws is left out and noted in `faults`, so it must throw before
 * it keeps anything. A file that is cut off or largely at fault is refused.
 */
export const readTable = (
  files: GtfsFiles,
  file: string,
  faults: Faults,
  open: (header: Header) => (row: Row, line: number) => void,
) => {
  const bytes = files.get(file)
  if (!bytes) return
  // One stray letter in a name is no reason to keep a whole timetable from riders.
  const encodingFault = isUtf8(bytes) ? null : 'the text is not UTF-8'
  if (encodingFault) noteFault(faults, file, null, encodingFault)
  const faultsBefore = faults.count
  let [line, rows, width, shortFaultyLine] = [0, 0, 0, 0]
  let onRow: ReturnType<typeof open> | undefined
  const onCells = (cells: Row) => {
    line++
    if (cells.every(isBlank)) return null
    if (cells[cells.length - 1]!.includes('\n')) throw new Error('a quote is not closed')
    if (!onRow) {
      width = cells.length
      onRow = open(headerOf(cells))
      return null
    }
    try {
      rows++
      if (cells.length > width && !cells.slice(width).every(isBlank))
        throw new Error(`the row has ${cells.length} values, and the header has ${width}`)
      onRow(cells, line)
    } catch (error) {
      noteFault(faults, file, line, reasonOf(error))
      if (cells.length < width) shortFaultyLine = line
    }
    return null
  }
  try {
    for (const text of wholeLines(bytes)) csvParseRows(text, onCells)
  } catch (error) {
    throw gtfsError(file, line, (!onRow && encodingFault) || reasonOf(error))
  }

  const endsMidLine = bytes.at(-1) !== LINE_FEED && bytes.at(-1) !== CARRIAGE_RETURN
  if (rows > 0 && shortFaultyLine === line && endsMidLine)
    throw gtfsError(file, line, 'the file is cut off')
  const faulty = faults.count - faultsBefore
  const isAllFaulty = rows > 1 && faulty === rows
  if (isAllFaulty || faulty > Math.max(FEW_FAULTS, rows * MOST_FAULTY_SHARE))
    throw tooManyFaults(`${faulty} of the ${rows} rows of ${file} cannot be read`, faults)
}
