import type { LatLon } from '@halfpast/contract/geo'

import { pathOf } from './routes'

export type SampleStreet = { name: string; points: LatLon[] }

/**
 * Street grids, in the units of tracks.ts. `across` runs west to east and `down` north to south.
 * Where a street changes its name at the grid's `spine`, a slash parts the two names.
 */
const GRIDS = [
  {
    spine: 599.7,
    across: `902 Barton Terrace; 905 Tynte Street; 908 Archer Street/Melbourne Street; 912 Pennington Terrace;
      916 War Memorial Drive; 921.5 North Terrace; 923 Hindley Street/Rundle Mall; 924.5 Currie Street/Grenfell Street;
      926 Waymouth Street/Pirie Street; 927.4 Franklin Street/Flinders Street; 928.8 Grote Street/Wakefield Street;
      930.3 Gouger Street/Angas Street; 933 Sturt Street/Halifax Street; 935.8 South Terrace`,
    down: `588 West Terrace; 593.7 Morphett Street; 597.2 Bank Street; 599.7 King William Street; 602.4 Gawler Place;
      605.8 Pulteney Street; 608.5 Frome Street; 612 Hutt Street`,
  },
  {
    across:
      '976.5 Anzac Highway; 978.4 Augusta Street; 980.3 Jetty Road; 982.3 High Street; 985 Pier Street',
    down: '510.6 Esplanade; 512.6 Moseley Street; 516 Partridge Street; 519.3 Brighton Road',
  },
  {
    across:
      '915 Magill Road; 918.3 Beulah Road; 921.2 The Parade; 924 William Street; 927 Kensington Road',
    down: '623 Fullarton Road; 627 Sydenham Road; 631 Osmond Terrace; 636.5 George Street; 641.5 Portrush Road',
  },
  {
    across:
      '842.5 McLaren Parade; 844.4 St Vincent Street; 846.6 Dale Street; 849.5 Grand Junction Road',
    down: '500.5 Church Street; 504 Commercial Road; 507.6 Lipson Street; 510 Barlow Street',
  },
]

const linesOf = (text: string) =>
  text.split(';').map((row) => {
    const [at, ...words] = row.trim().split(' ')
    return { at: Number(at), name: words.join(' ') }
  })

export const SAMPLE_STREETS: SampleStreet[] = GRIDS.flatMap((grid) => {
  const rows = linesOf(grid.across)
  const columns = linesOf(grid.down)
  const { spine = Infinity } = grid
  const across = rows.flatMap((row) => {
    const [west = '', east = west] = row.name.split('/')
    const street = (name: string, crossed: typeof columns) => ({
      name,
      points: pathOf(...crossed.map(({ at }) => `${row.at} ${at}`)),
    })
    return [
      street(
        west,
        columns.filter(({ at }) => at <= spine),
      ),
      street(
        east,
        columns.filter(({ at }) => at >= spine),
      ),
    ]
  })
  const down = columns.map(({ name, at }) => ({
    name,
    points: pathOf(...rows.map((row) => `${row.at} ${at}`)),
  }))
  return [...across, ...down].filter(({ points }) => points.length > 1)
})
