import { readPlacesFile } from '@halfpast/server/places/read/placesFile'
import { expect, test } from 'vitest'

import { fileOf } from './support'

const rowsOf = async (content) => {
  const rows = []
  await readPlacesFile(await fileOf(content), (row) => rows.push(row))
  return rows
}

const HEADER = 'name,kind,locality,lat,lon\n'
const ROW = '"Café, Bar",fast_food,Norwood,-34.92,138.63\n'

test.each([
  ['as it is documented', HEADER + ROW],
  [
    'with semicolons and decimal commas',
    'name;kind;locality;lat;lon\nCafé, Bar;fast_food;Norwood;-34,92;138,63',
  ],
  ['with tabs', 'name\tkind\tlocality\tlat\tlon\nCafé, Bar\tfast_food\tNorwood\t-34.92\t138.63'],
  ['under a title', `\uFEFFPlaces; as at 2 March,,,,\r\n\r\n${HEADER}${ROW}`],
  ['under a title of two lines', `"Places\nMarch",,,,\n${HEADER}${ROW}`],
  ['with old Mac line ends', (HEADER + ROW).replaceAll('\n', '\r')],
  [
    'with other headings, in another order',
    'Notes,LONGITUDE,Latitude,Suburb, Kind ,Name,\n,138.63,-34.92,Norwood,Fast Food, "Café,  Bar",\n,,,,,,\n',
  ],
])('a places file %s is read', async (_, content) => {
  expect(await rowsOf(content)).toEqual([
    { name: 'Café, Bar', kind: 'fast_food', locality: 'Norwood', lat: -34.92, lon: 138.63 },
  ])
})

test('an empty cell between tabs keeps its column', async () => {
  expect(await rowsOf('name\tkind\tlocality\tlat\tlon\nHut\t\t\t-34.92\t138.63')).toEqual([
    { name: 'Hut', kind: '', locality: '', lat: -34.92, lon: 138.63 },
  ])
})

test.each([
  ['that is empty', '', 'it is empty'],
  ['with only a header', HEADER, 'it is empty below its header'],
  ['in Windows-1252', Buffer.from(HEADER + ROW, 'latin1'), 'it is not UTF-8'],
  ['in UTF-16', Buffer.from(`${HEADER}Hut,,,-35,138`, 'utf16le'), 'it is not UTF-8'],
  ['with no header', ROW, 'no header row with the columns name, lat and lon'],
  [
    'with a comma outside quotes',
    `Title\n${HEADER}${ROW}Hut,,,-34,92,138,63`,
    'line 4: the row has 7 values, and the header has 5',
  ],
  ['with a row cut short', `${HEADER}Hut,cafe,Hove,-35`, 'line 2: lon is empty'],
  ['with an open quote', `${HEADER}"Hut,cafe,Hove,-35,138\n`, 'Quote Not Closed'],
])('a places file %s is refused, and the cause is named', async (_, content, cause) => {
  await expect(rowsOf(content)).rejects.toThrow(cause)
})
