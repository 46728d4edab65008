import { importTimetable } from '@halfpast/server/timetable/importTimetable'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { gtfsZipOf, timetableOf, zipOf } from '../support/network'
import { gtfsFilesOf } from '../support/networkNotation'

const NETWORK = `
  route 100
        A      B      C
    t1  08:00  08:10  08:20
    t2  09:00  09:10!on  09:20`
const files = gtfsFilesOf(NETWORK)
const clean = timetableOf(NETWORK)

const rewritten = (change: (text: string) => string) =>
  Object.fromEntries(Object.entries(files).map(([name, text]) => [name, change(text)]))
const inFolder = (folder: string) =>
  Object.fromEntries(Object.entries(files).map(([name, text]) => [`${folder}/${name}`, text]))
const imported = (zip: Uint8Array) => importTimetable(zip, '1')

describe('files as they are really saved', () => {
  test('a byte-order mark, quotes and CRLF', () => {
    const header = '\uFEFF"stop_id","stop_name","stop_lat","stop_lon","stop_code"'
    const { stops } = timetableOf('route BEL train\n6665 B\n08:00 08:10', {
      'stops.txt': `${header}\r\n6665,"Adelaide, ""City"" Station",-34.921,138.597,16490\r\nB,B,-35,138.6,\r\n`,
    })
    expect(stops[0]).toMatchObject({
      id: '6665',
      name: 'Adelaide, "City" Station',
      lat: -34.921,
      code: '16490',
    })
  })

  test.each<[string, (text: string) => string]>([
    ['no last line end', (text) => text.trimEnd()],
    ['CR line ends', (text) => text.replaceAll('\n', '\r')],
    ['mixed line ends', (text) => text.replace('\n', '\r\n')],
    ['empty rows', (text) => `\n${text.replaceAll('\n', '\n\n,,\n')}`],
    ['spaces around values', (text) => text.replaceAll(',', ' , ')],
    ['a header in capitals', (text) => text.replace(/.*/, (header) => header.toUpperCase())],
    ['a comma after each row', (text) => text.replaceAll(/(?<=\n.+)\n/g, ',\n')],
    ['whole numbers with a point', (text) => text.replaceAll(/(?<=,\d)(?=,)/g, '.0')],
    ['rows without their last, empty cells', (text) => text.replaceAll(/,+$/gm, '').trimEnd()],
    ['hours of one digit', (text) => text.replaceAll(/\b0(\d:\d\d:)/g, '$1')],
  ])('%s', (_, change) => {
    expect(timetableOf(NETWORK, rewritten(change))).toEqual(clean)
  })

  test('a folder in the zip, beside junk', async () => {
    const zip = await zipOf({
      '__MACOSX/google_transit/._stops.txt': '\0junk',
      ...inFolder('google_transit'),
    })
    expect(await imported(zip)).toEqual(clean)
  })
})

describe('a cut-off or largely broken feed is refused with the file, line and cause', () => {
  test.each<[string, string | RegExp, string, string]>([
    ['stop_times.txt', '08:10:00', '8.10am', ', line 3: "8.10am" is not a time like 08:30:00'],
    ['stop_times.txt', /08:20/g, '07:20', ", line 4: the trip's times run backwards"],
    ['stop_times.txt', ',B,', ',X,', ', line 3: there is no stop "X"'],
    ['stop_times.txt', ',B,2', ',B,1', ', line 3: the trip has this stop_sequence twice'],
    ['stop_times.txt', /08:00:00/g, '', ', line 2: the first and last stops of a trip need times'],
    ['stop_times.txt', /09:10:00.*/s, '09:1', ', line 6: the file is cut off'],
    [
      'stop_times.txt',
      /t2.*/s,
      '',
      ': 1 of 2 trips have fewer than two stops, the first being "t2"',
    ],
    ['stop_times.txt', ',B,2,0,0,', ',B,2,0,0,"', ', line 3: a quote is not closed'],
    ['stops.txt', /,/g, ';', ', line 1: the comma-separated header has no column stop_id'],
    ['stops.txt', '-35', '138', ', line 2: "138" is not a number from -90 to 90'],
    ['stops.txt', '-35', '', ', line 2: stop_lat is empty'],
    ['trips.txt', 't2', '\n\nt1', ', line 5: trip "t1" appears twice'],
    ['trips.txt', 'daily', 'never', ', line 2: there is no service "never"'],
    [
      'calendar.txt',
      '20401231',
      '31/12/2040',
      ', line 2: "31/12/2040" is not a date like 20270302',
    ],
    ['routes.txt', /.*/s, '', ': the file is missing or empty'],
  ])('%s with %s as "%s"', (file, from, to, cause) => {
    expect(() => timetableOf(NETWORK, { [file]: files[file]!.replace(from, to) })).toThrow(
      file + cause,
    )
  })

  test('a short file of which no row can be read', () => {
    const holidays = 'service_id,date,exception_type\ndaily,8/3/2027,2\ndaily,26/3/2027,2\n'
    expect(() => timetableOf(NETWORK, { 'calendar_dates.txt': holidays })).toThrow(
      '2 of the 2 rows of calendar_dates.txt cannot be read',
    )
  })

  test('text in UTF-16, though one stray letter is only noted', () => {
    const saved = (encoding: BufferEncoding) =>
      timetableOf(NETWORK, {
        'stops.txt': Buffer.from(files['stops.txt']!.replace(',A,', ',Café,'), encoding),
      })
    expect(() => saved('utf16le')).toThrow('stops.txt, line 1: the text is not UTF-8')
    expect(saved('latin1').dropped.first).toEqual(['stops.txt: the text is not UTF-8'])
  })

  test('headers with no rows', () => {
    expect(() =>
      timetableOf(
        NETWORK,
        rewritten((text) => text.split('\n')[0]!),
      ),
    ).toThrow('trips.txt: there are no trips')
  })

  test('a fault deep in a file that is read on another thread', async () => {
    const rows = Array.from({ length: 200_000 }, (_, at) => `s,-34.92123,138.59712,${at}\n`).join(
      '',
    )
    const zip = await gtfsZipOf(NETWORK, {
      'shapes.txt': `shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\n${rows}s,-34.9`,
    })
    await expect(imported(zip)).rejects.toThrow('shapes.txt, line 200002: the file is cut off')
  })

  test('two feeds in one zip', async () => {
    const zip = await zipOf({ ...inFolder('old'), ...inFolder('new') })
    await expect(imported(zip)).rejects.toThrow('new/stops.txt: the zip also holds old/stops.txt')
  })

  test('a zip with any one byte changed gives the same timetable or none', async () => {
    const zip = await gtfsZipOf(NETWORK)
    await fc.assert(
      fc.asyncProperty(
        fc.nat(zip.length - 1),
        fc.integer({ min: 1, max: 255 }),
        async (at, bits) => {
          expect(await imported(zip.with(at, zip[at]! ^ bits)).catch(() => clean)).toEqual(clean)
        },
      ),
      { seed: 1, numRuns: 300, unbiased: true },
    )
  })
})
