/** A group of rail or tram routes that riders know by one name. */
type Line = {
  id: string
  name: string
  mode: 'train' | 'tram'
  /** The feed gives lines on shared track one colour; these tell them apart. */
  color: string
  /** The first stands for the whole line, and must never change: groups and reminders store it. */
  routeIds: readonly [string, ...string[]]
}

export const LINES: readonly Line[] = [
  {
    id: 'gawler',
    name: 'Gawler',
    mode: 'train',
    color: '#A43B2B',
    routeIds: ['GAWC', 'GAW', 'SALIS'],
  },
  { id: 'seaford', name: 'Seaford', mode: 'train', color: '#F26A00', routeIds: ['SEAFRD', 'NOAR'] },
  { id: 'flinders', name: 'Flinders', mode: 'train', color: '#C99700', routeIds: ['FLNDRS'] },
  { id: 'belair', name: 'Belair', mode: 'train', color: '#509E2F', routeIds: ['BEL'] },
  {
    id: 'outer-harbor',
    name: 'Outer Harbor',
    mode: 'train',
    color: '#007DC3',
    routeIds: ['OUTHA', 'OSBORN'],
  },
  { id: 'port-dock', name: 'Port Dock', mode: 'train', color: '#27478F', routeIds: ['PTDOCK'] },
  { id: 'grange', name: 'Grange', mode: 'train', color: '#00A3B8', routeIds: ['GRNG'] },
  {
    id: 'tram',
    name: 'Tram',
    mode: 'tram',
    color: '#FFA300',
    routeIds: ['GLNELG', 'FESTVL', 'BTANIC'],
  },
]

const lineByRouteId = new Map(
  LINES.flatMap((line) => line.routeIds.map((routeId) => [routeId, line] as const)),
)

/**
 * The line in the table that a route belongs to. Buses have none. Nor has a rail route that the
 * table does not know: it is a line of its own, whose id is the route's.
 */
export const lineOfRoute = (routeId: string): Line | undefined => lineByRouteId.get(routeId)

/** The one route id that stands for a route's whole line. Any other route stands for itself. */
export const lineKey = (routeId: string): string => lineOfRoute(routeId)?.routeIds[0] ?? routeId
