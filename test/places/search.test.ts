import { inRegion } from '@halfpast/contract/region'
import { FAR_PLACES, LANDMARKS } from '@halfpast/server/places/landmarks'
import { loadGazetteer } from '@halfpast/server/places/loadGazetteer'
import { describe, expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { fileOf, placesOn } from './support'

const timetable = timetableOf(`
  station P "Mawson Lakes Railway Station" at=-34.804,138.612
  stop P1 "Mawson Lakes Railway Station" parent=P code=17533 suburb="Mawson Lakes"
  stop P2 "Mawson Lakes Railway Station" parent=P code=18543 suburb="Mawson Lakes"
  stop A "Adelaide Railway Station" at=-34.921,138.597 code=16490 suburb=Adelaide
  stop E "Stop 5 Payneham Rd - East side" at=-34.906,138.628 code=12204 suburb="St Peters"
  stop W "Stop 5 Payneham Rd - West side" at=-34.906,138.6277 code=12253 suburb="St Peters"
  route GAW train
    P1     A      P2
    08:00  08:20  08:50
  route 174
    E      W
    08:00  08:20
`)

const CSV = `name,kind,locality,lat,lon
Adelaide Airport,suburb,Adelaide Airport,-34.946,138.531
Adelaide Central Markets,marketplace,Adelaide,-34.9295,138.5978
McLaren Vale,suburb,McLaren Vale,-35.22,138.54
9 Wattle Street,address,Norwood,-34.9201,138.63
11-15 Wattle Street,address,Norwood,-34.9202,138.63
Wattle Street,street,Norwood,-34.92,138.63
Wattle Street,street,Seaford,-35.19,138.48
200 Wattle Street,address,Seaford,-35.191,138.48
Bean There,cafe,Norwood,-34.925,138.635
`

const placesFrom = async (csv) => placesOn(timetable, await loadGazetteer(await fileOf(csv)))
const listed = (places, text, near?) =>
  places.search(text, near).map(({ place }) => `${place.name} (${place.detail})`)

describe('with no places file', () => {
  const places = placesOn(timetable)

  test.each([
    ['TTP', 'Tea Tree Plaza (Modbury)'],
    ['teatree plaza', 'Tea Tree Plaza (Modbury)'],
    ['  the   RAH ', 'Royal Adelaide Hospital (Adelaide)'],
    ['airprot', 'Adelaide Airport (Terminal)'],
    ['centrl markets', 'Adelaide Central Market (Adelaide)'],
    ['O’CONNELL ST', "O'Connell Street (North Adelaide)"],
    ['north tce', 'North Terrace (Adelaide)'],
    ['saint peters', 'St Peters (Suburb)'],
    ['mawson lakes train st', 'Mawson Lakes Railway Station (Train station · Mawson Lakes)'],
    ['stop 12253', 'Stop 5 Payneham Rd - West side (Bus stop 12253 · St Peters)'],
    ['stop 5 payneham road east', 'Stop 5 Payneham Rd - East side (Bus stop 12204 · St Peters)'],
  ])('"%s" finds %s', (text, first) => {
    expect(listed(places, text)[0]).toBe(first)
  })

  test('a station is listed once, and both sides of a road are', () => {
    const stopIds = (text) => places.search(text).flatMap(({ place }) => place.stopId ?? [])
    expect(stopIds('mawson lakes')).toEqual(['P'])
    expect(stopIds('payneham').toSorted()).toEqual(['E', 'W'])
    expect(stopIds('18543')).toEqual(['P2'])
  })

  test.each(['', '  ', '?!', '12254', 'constructor', '__proto__', '.*', 'oval '.repeat(40)])(
    '"%s" finds nothing',
    (text) => {
      expect(places.search(text)).toEqual([])
    },
  )

  test('each landmark lies in the region, and comes first under each of its names when near', () => {
    for (const [name, , lat, lon, ...others] of LANDMARKS) {
      expect(inRegion({ lat, lon })).toBe(true)
      for (const text of [name, ...others]) {
        expect({ text, ...places.search(text, { lat, lon })[0].place }).toMatchObject({
          text,
          name,
          lat,
        })
      }
    }
    expect(FAR_PLACES.filter(([, , lat, lon]) => inRegion({ lat, lon }))).toEqual([])
  })
})

describe('with a places file', () => {
  test.each([
    ['9 wattle st', '9 Wattle Street (Norwood)'],
    ['Unit 2, 9 Wattle St, Norwood SA 5067', '9 Wattle Street (Norwood)'],
    ['2/13 wattle street', '11-15 Wattle Street (Norwood)'],
    ['17 wattle street', '17 Wattle Street (Approximate · Norwood)'],
    ['200 wattle street', '200 Wattle Street (Seaford)'],
    ['900 wattle street', 'Wattle Street (Norwood)'],
    ['mc laren vale', 'McLaren Vale (Suburb)'],
    ['café norwood', 'Bean There (Cafe · Norwood)'],
  ])('"%s" finds %s', async (text, first) => {
    expect(listed(await placesFrom(CSV), text)[0]).toBe(first)
  })

  test('the nearer of two namesakes comes first', async () => {
    const places = await placesFrom(CSV)
    expect(listed(places, 'wattle st')[0]).toBe('Wattle Street (Norwood)')
    expect(listed(places, 'wattle st', { lat: -35.15, lon: 138.5 })[0]).toBe(
      'Wattle Street (Seaford)',
    )
  })

  test('a landmark hides its double, so the airport is only ever its terminal', async () => {
    const places = await placesFrom(CSV)
    expect(listed(places, 'adelaide airport')).not.toContain('Adelaide Airport (Suburb)')
    expect(listed(places, 'central market')).toEqual(['Adelaide Central Market (Adelaide)'])
  })

  test('a point keeps its coordinates, and is named after what is near', async () => {
    const places = await placesFrom(CSV)
    const point = { lat: -34.92009, lon: 138.6302 }
    expect(places.nameAt(point)).toMatchObject({ ...point, name: 'Near 9 Wattle Street' })
    expect(places.nameAt({ lat: -35.23, lon: 138.54 }).name).toBe('Near McLaren Vale')
    expect(places.nameAt({ lat: -35, lon: 138.31 }).name).toBe('Point on the map')
  })

  test('a file saved by a spreadsheet reads the same', async () => {
    const saved = `\uFEFF${CSV.replace('name,kind', 'Name, Kind').replaceAll('\n', '\r\n\r\n')},,,,`
    expect(listed(await placesFrom(saved), '9 wattle')).toEqual(
      listed(await placesFrom(CSV), '9 wattle'),
    )
  })

  test('a bad row is refused by its line', async () => {
    await expect(placesFrom(`${CSV}Swapped,cafe,Hove,138.5,-35`)).rejects.toThrow(
      /line 11: "138.5"/,
    )
  })
})
