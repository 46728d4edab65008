/** Two bus numbers link Norwood and the city, where a tram goes on. Only a night bus serves Rundle St. */
export const COMMUTE = `
  stop A "Norwood" at=-34.921,138.635
  stop B "Currie St" at=-34.924,138.597
  stop R "Rundle St" near=B east=200
  stop G "Glenelg" at=-34.98,138.512
  route H20 headsign=City color=1F6FB2
    A     B
    07:20 07:40 every=60 until=18:20
    B     A
    07:34 07:54 every=60 until=18:34 headsign=Norwood
  route H22 headsign=City color=9C1519 days=weekdays
    A     B
    07:05 07:23
    08:05 08:23
    08:50 09:08
  route N1 headsign=City color=5E3191
    A     R
    20:40 21:00 every=60 until=23:40
  route S1 school headsign=School days=weekdays
    A     B
    08:10 08:26
  route GLNELG tram headsign=Glenelg
    B     G
    06:00 06:35 every=30 until=19:00`
