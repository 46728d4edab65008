import type { Faults, Service } from '../timetable'
import { readTable, type GtfsFiles } from './table'
import { parseDate, parseWhole, register } from './values'

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday']
const ADDED = 1
const REMOVED = 2

export const readServices = (files: GtfsFiles, faults: Faults) => {
  const services: Service[] = []
  const serviceIndexById = new Map<string, number>()
  const add = (id: string, weekdays: boolean[], from: string, to: string) => {
    register(serviceIndexById, id, 'service')
    return services.push({ weekdays, from, to, exceptions: new Map() }) - 1
  }

  readTable(files, 'calendar.txt', faults, ({ required }) => {
    const id = required('service_id')
    const weekdays = WEEKDAYS.map(required)
    const from = required('start_date')
    const to = required('end_date')
    return (row) => {
      const running = weekdays.map((weekday) => parseWhole(weekday(row), 0, 1) === 1)
      add(id(row), running, parseDate(from(row)), parseDate(to(row)))
    }
  })

  readTable(files, 'calendar_dates.txt', faults, ({ required }) => {
    const id = required('service_id')
    const date = required('date')
    const type = required('exception_type')
    return (row) => {
      const day = parseDate(date(row))
      const runs = parseWhole(type(row), ADDED, REMOVED) === ADDED
      const service = serviceIndexById.get(id(row)) ?? add(id(row), [], day, day)
      services[service]!.exceptions.set(day, runs)
    }
  })

  return { services, serviceIndexById }
}
