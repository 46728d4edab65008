import type { Priority } from '@halfpast/contract/plan'
import { durationMinOf, ORDER } from '@halfpast/contract/ranking'
import { clockTime } from '@halfpast/contract/time'
import type { Answer } from '@halfpast/server/planner/answers'
import type { Option } from '@halfpast/server/planner/choose/option'
import type { Rejection } from '@halfpast/server/planner/choose/sift'
import { routeOfTrip } from '@halfpast/server/timetable/trips'

const REASONS: Record<Rejection['rule'], string> = {
  doubles_back: 'doubles back, and is not 5 minutes sooner than',
  easier_to_walk: 'heavier than walking all the way',
  saves_too_little_walking: 'saves too little walking on',
  gains_too_little: 'gains too little on',
  outside_window: 'outside the comparison window',
  same_vehicle: 'same main vehicle as',
  too_early: 'over 45 minutes before',
  too_slow: 'takes far longer than',
  no_room: 'five others come first',
}

const clock = (sec: number) => clockTime(sec * 1000)

/** Every sensible option under one filter, with why a priority lists it or does not. */
export const explainPlan = (answer: Answer, priority: Priority) => {
  const { timetable } = answer.planning
  const options = [...new Set([...answer.options, ...answer.offered])].sort(ORDER.fastest)
  const { list, rejections } = answer.lists.find((each) => each.priority === priority)!
  const leastCost = Math.min(...list.map(({ cost }) => cost))
  const nameOf = (option: Option) => `#${options.indexOf(option) + 1}`

  const verdictOn = (option: Option) => {
    const rejection = [...answer.rejections, ...rejections].find((each) => each.option === option)
    if (!rejection)
      return `KEPT as card ${list.indexOf(option) + 1}${option.cost === leastCost ? ', recommended' : ''}`
    return `dropped: ${REASONS[rejection.rule]} ${rejection.beside ? nameOf(rejection.beside) : ''}`.trim()
  }

  return options.flatMap((option) => [
    `${nameOf(option)} ${clock(option.departSec)}-${clock(option.arriveSec)} ${verdictOn(option)}`,
    `   ${durationMinOf(option)} min, ${option.meters} m, transfers ${option.transfers}, weight ${Math.round(option.weight / 60)}, extra cost ${Math.round((option.cost - leastCost) / 60)}`,
    ...option.stages.map(({ from, to, departSec, arriveSec, rides }) => {
      const routes = rides.map(({ times }) => routeOfTrip(timetable, times.trip).name).join('+')
      return `   ${routes}: ${clock(departSec)} ${timetable.stops[from]!.name} > ${clock(arriveSec)} ${timetable.stops[to]!.name}`
    }),
  ])
}
