import type { StreetGraph } from '../../streets/graph'
import type { Timetable } from '../../timetable/timetable'
import { type TransitData, transitDataOf } from '../transitData'

export type TransitTask = { timetable: Timetable; streets: StreetGraph | null }

export default ({ timetable, streets }: TransitTask): Omit<TransitData, 'timetable'> => {
  const { walkNetwork, changes } = transitDataOf(timetable, streets)
  return { walkNetwork, changes }
}
