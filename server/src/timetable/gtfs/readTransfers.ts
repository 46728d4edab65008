import { listIn } from '../../util/listIn'
import type { Faults, Transfers } from '../timetable'
import { readTable, type GtfsFiles } from './table'
import { parseWhole } from './values'

const NEEDS_TIME = 2
const NOT_POSSIBLE = 3
const NO_STAYING_ABOARD = 5

/** Only the rules that rule a journey out. The rest recommend what the planner finds by itself. */
export const readTransfers = (files: GtfsFiles, faults: Faults) => {
  const transfers: Transfers = { leastSec: new Map(), noStayingAboard: new Map() }
  readTable(files, 'transfers.txt', faults, ({ optional }) => {
    const transferType = optional('transfer_type')
    const leastTime = optional('min_transfer_time')
    const [fromStop, toStop] = [optional('from_stop_id'), optional('to_stop_id')]
    const [fromTrip, toTrip] = [optional('from_trip_id'), optional('to_trip_id')]
    const narrowing = [fromTrip, toTrip, optional('from_route_id'), optional('to_route_id')]
    return (row) => {
      const type = parseWhole(transferType(row))
      if (type === NO_STAYING_ABOARD)
        listIn(transfers.noStayingAboard, fromTrip(row)).push(toTrip(row))
      if (type !== NEEDS_TIME && type !== NOT_POSSIBLE) return
      if (narrowing.some((column) => column(row) !== '')) return
      const sec = type === NOT_POSSIBLE ? Infinity : parseWhole(leastTime(row))
      const fromHere = transfers.leastSec.get(fromStop(row)) ?? new Map<string, number>()
      transfers.leastSec.set(fromStop(row), fromHere.set(toStop(row), sec))
    }
  })
  return transfers
}
