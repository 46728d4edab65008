import type { StreetGraph } from '../streets/graph'
import type { Timetable } from '../timetable/timetable'
import { type Ground, groundOf } from './walks'

export type GroundTask = { timetable: Timetable; streets: StreetGraph | null }

export default ({ timetable, streets }: GroundTask): Omit<Ground, 'timetable'> => {
  const { walkNetwork, changes } = groundOf(timetable, streets)
  return { walkNetwork, changes }
}
