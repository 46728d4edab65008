import { inRegion } from '@halfpast/contract/region'
import { FAR_PLACES, LANDMARKS } from '@halfpast/server/places/landmarks'
import { loadGazetteer } from '@halfpast/server/places/read/loadGazetteer'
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

const placesFrom = async (csv) =>
  placesOn(timetable, await loadGazetteer({ placesFile: await fileOf(csv) }))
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
    ['the footy', 'Adelaide Oval (North Adelaide)'],
    ['the races', 'Morphettville Racecourse (Morphettville)'],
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

describe('as Australians type', () => {
  const SHOPS = `name,kind,locality,lat,lon
Norwood,suburb,Norwood,-34.921,138.632
Goodwood,suburb,Goodwood,-34.951,138.59
Port Adelaide,suburb,Port Adelaide,-34.846,138.503
Portrush Road,street,Norwood,-34.921,138.641
Woolworths,supermarket,Leabrook,-34.927,138.65
Woolworths,supermarket,Seaford,-35.19,138.48
Coles,supermarket,Stepney,-34.919,138.631
Coles,supermarket,Norwood,-34.922,138.639
Kmart,department_store,Modbury,-34.831,138.692
Kmart,department_store,Firle,-34.904,138.655
Bunnings Warehouse,doityourself,Kent Town,-34.92,138.62
Hungry Jack's,fast_food,Norwood,-34.922,138.63
Ampol,fuel,Norwood,-34.923,138.63
Cellarbrations,alcohol,Norwood,-34.924,138.63
Footy Banners,sports,Angle Vale,-34.639,138.635
`

  test.each([
    ['woolies norwood', 'Woolworths (Supermarket · Leabrook)'],
    ['norwood woolies', 'Woolworths (Supermarket · Leabrook)'],
    ['coles norwood', 'Coles (Supermarket · Norwood)'],
    ['kmart near ttp', 'Kmart (Department store · Modbury)'],
    ['coles on portrush rd', 'Coles (Supermarket · Norwood)'],
    ['bunnos', 'Bunnings Warehouse (Hardware · Kent Town)'],
    ['goody', 'Goodwood (Suburb)'],
    ["HJ's norwood", "Hungry Jack's (Fast food · Norwood)"],
    ['servo norwood', 'Ampol (Petrol station · Norwood)'],
    ['bottle-o', 'Cellarbrations (Bottle shop · Norwood)'],
    ['the port', 'Port Adelaide (Suburb)'],
    ['the footy', 'Adelaide Oval (North Adelaide)'],
    ['woolies port adelaide', undefined],
  ])('"%s" finds %s', async (text, first) => {
    expect(listed(await placesFrom(SHOPS), text)[0]).toBe(first)
  })
})

describe('streets of one name', () => {
  const STREETS = `name,kind,locality,lat,lon
St Georges,suburb,St Georges,-34.95,138.648
George Street,street,Adelaide,-34.933,138.6
10 George Street,address,Gawler,-34.6,138.75
10 George Street,address,Salisbury,-34.76,138.64
North Terrace,street,Gawler,-34.59,138.75
`
  const RIDERS = {
    Gawler: { lat: -34.61, lon: 138.74 },
    Elizabeth: { lat: -34.72, lon: 138.67 },
  }

  test.each([
    [
      'george st',
      'Gawler',
      ['George Street (Gawler)', 'George Street (Adelaide)', 'George Street (Salisbury)'],
    ],
    ['george st', 'Elizabeth', ['George Street (Adelaide)', 'George Street (Salisbury)']],
    ['10 george st', 'Gawler', ['10 George Street (Gawler)', 'George Street (Adelaide)']],
    ['10 george st', 'Elizabeth', ['George Street (Adelaide)', '10 George Street (Salisbury)']],
    ['200 george st', 'Gawler', ['George Street (Adelaide)']],
    ['george st salisbury', 'Gawler', ['George Street (Salisbury)']],
    ['north tce', 'Gawler', ['North Terrace (Gawler)', 'North Terrace (Adelaide)']],
    ['north tce', 'Elizabeth', ['North Terrace (Adelaide)']],
  ])('"%s" in %s starts with %j', async (text, rider, first) => {
    expect(listed(await placesFrom(STREETS), text, RIDERS[rider]).slice(0, first.length)).toEqual(
      first,
    )
  })
})
