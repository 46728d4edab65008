import { isUtf8 } from 'node:buffer'
import { createReadStream } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'

import { Parser } from 'csv-parse'
import { parse } from 'csv-parse/sync'

import { parseLat, parseLon } from '../../timetable/gtfs/values'
import { reasonOf } from '../../util/reasonOf'
import type { PlaceRow } from '../gazetteer'

/** What each column may be headed, in any letter case. */
const HEADINGS = {
  name: ['name'],
  kind: ['kind'],
  locality: ['locality', 'suburb'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'lng', 'long', 'longitude'],
}
type Column = keyof typeof HEADINGS

const REQUIRED: Column[] = ['name', 'lat', 'lon']
const DELIMITERS = [',', ';', '\t']
const HEADER_WITHIN_LINES = 20

const optionsFor = (delimiter: string) => ({
  bom: true,
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  // It would take the tab after an empty cell for a space.
  ltrim: delimiter !== '\t',
})

const tidy = (cell = '') => cell.trim().replaceAll(/\s{2,}|[^\S ]/g, ' ')

const indexOf = (header: string[], column: Column) => {
  const headings = header.map((cell) => tidy(cell).toLowerCase())
  return headings.indexOf(HEADINGS[column].find((heading) => headings.includes(heading)) ?? column)
}

/** The header is the first row that names the columns, and it shows what parts them. */
const headerOf = (bytes: Buffer) => {
  for (const delimiter of DELIMITERS) {
    let found: { delimiter: string; header: string[]; line: number } | undefined
    parse(bytes, {
      ...optionsFor(delimiter),
      to_line: HEADER_WITHIN_LINES,
      skip_records_with_error: true,
      on_record: (header, { lines: line }) => {
        if (REQUIRED.every((column) => indexOf(header, column) >= 0))
          found ??= { delimiter, header, line }
        return null
      },
    })
    if (found) return found
  }
  throw new Error('it has no header row with the columns name, lat and lon')
}

const rowReader = (header: string[]) => {
  const cellOf = (column: Column) => {
    const index = indexOf(header, column)
    const isRequired = REQUIRED.includes(column)
    return (cells: string[]) => {
      const value = tidy(cells[index])
      if (isRequired && !value) throw new Error(`${column} is empty`)
      return value
    }
  }
  const [name, kind, locality, lat, lon] = [
    cellOf('name'),
    cellOf('kind'),
    cellOf('locality'),
    cellOf('lat'),
    cellOf('lon'),
  ]
  // No coordinate has thousands, so a comma in one can only be its decimal mark.
  const plainNumber = (text: string) => text.replace(',', '.').replace('−', '-')

  return (cells: string[]): PlaceRow => {
    if (cells.slice(header.length).some(tidy)) {
      throw new Error(`the row has ${cells.length} values, and the header has ${header.length}`)
    }
    return {
      name: name(cells),
      kind: kind(cells).toLowerCase().replaceAll(' ', '_'),
      locality: locality(cells),
      lat: parseLat(plainNumber(lat(cells))),
      lon: parseLon(plainNumber(lon(cells))),
    }
  }
}

const readRows = async (file: string, add: (row: PlaceRow) => void) => {
  const bytes = await readFile(file)
  if (bytes.length === 0) throw new Error('it is empty')
  if (!isUtf8(bytes) || bytes.includes(0))
    throw new Error('it is not UTF-8 text. Save it as "CSV UTF-8"')

  const { delimiter, header, line: headerLine } = headerOf(bytes)
  const rowOf = rowReader(header)
  const parser = new Parser({ ...optionsFor(delimiter), from_line: headerLine + 1 })
  let line = headerLine
  let count = 0
  parser.on('data', (cells: string[]) => {
    line++
    if (!cells.some(tidy)) return
    try {
      add(rowOf(cells))
      count++
    } catch (cause) {
      parser.destroy(new Error(`line ${line}: ${reasonOf(cause)}`))
    }
  })
  await pipeline(createReadStream(file), parser)
  if (count === 0) throw new Error('it is empty below its header')
}

/** Hands over each row of a CSV of `name,kind,locality,lat,lon`, as a spreadsheet may save it. */
export const readPlacesFile = (file: string, add: (row: PlaceRow) => void) =>
  readRows(file, add).catch((cause: unknown) => {
    throw new Error(`Cannot read places from ${file}: ${reasonOf(cause)}`, { cause })
  })
