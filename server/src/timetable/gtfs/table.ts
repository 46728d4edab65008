import { csvParseRows } from 'd3-dsv'

/** The text files of a GTFS feed, by name. */
export type GtfsFiles = ReadonlyMap<string, Uint8Array>

type Row = readonly string[]

/** Reads one column of a row, without the spaces around it. */
type Column = (row: Row) => string

type Header = {
  /** A column that must be there, with a value in every row. */
  required: (name: string) => Column
  /** A column that gives "" when it is absent or empty. */
  optional: (name: string) => Column
}

export const gtfsError = (file: string, line: number | null, cause: string) =>
  new Error(line === null ? `${file}: ${cause}` : `${file}, line ${line}: ${cause}`)

const CHUNK_BYTES = 1 << 16
const LINE_FEED = 10

/** A large file would outgrow a string. GTFS allows no line break inside a value, so any line end is a safe cut. */
function* wholeLines(bytes: Uint8Array) {
  for (let start = 0; start < bytes.length;) {
    const end = bytes.indexOf(LINE_FEED, start + CHUNK_BYTES) + 1 || bytes.length
    yield new TextDecoder().decode(bytes.subarray(start, end))
    start = end
  }
}

const headerOf = (cells: Row): Header => {
  const names = cells.map((name) => name.trim().toLowerCase())
  return {
    optional: (name) => {
      const index = names.indexOf(name)
      return index === -1 ? () => '' : (row) => row[index]!.trim()
    },
    required: (name) => {
      const index = names.indexOf(name)
      if (index === -1) throw new Error(`the comma-separated header has no column ${name}`)
      return (row) => {
        const value = row[index]!.trim()
        if (value === '') throw new Error(`${name} is empty`)
        return value
      }
    },
  }
}

const isBlank = (cell: string) => cell.trim() === ''

/**
 * Reads a file row by row. `open` picks its columns from the header and returns what to do with
 * each row. Whatever either throws is reported with the file and line.
 */
export const readTable = (
  files: GtfsFiles,
  file: string,
  open: (header: Header) => (row: Row, line: number) => void,
) => {
  const bytes = files.get(file)
  if (!bytes) return
  let line = 0
  let width = 0
  let onRow: ReturnType<typeof open> | undefined
  const onCells = (cells: Row) => {
    line++
    if (cells.every(isBlank)) return null
    if (cells[cells.length - 1]!.includes('\n')) throw new Error('a quote is not closed')
    if (!onRow) {
      width = cells.length
      onRow = open(headerOf(cells))
    } else if (
      cells.length === width ||
      (cells.length > width && cells.slice(width).every(isBlank))
    ) {
      onRow(cells, line)
    } else {
      throw new Error(`the row has ${cells.length} values, and the header has ${width}`)
    }
    return null
  }
  try {
    for (const text of wholeLines(bytes)) csvParseRows(text, onCells)
  } catch (error) {
    throw error instanceof Error ? gtfsError(file, line, error.message) : error
  }
}
