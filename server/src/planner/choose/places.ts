/** Which of the options that a priority could list get its five places. */
import type { Priority } from '@halfpast/contract/plan'
import { MAX_ITINERARIES, ORDER } from '@halfpast/contract/ranking'

import type { Planning } from '../planning'
import type { Option } from './option'
import { isSameMainRide, isSameWay } from './sameWay'
import { firstToArrive, type Worthwhile } from './worthwhile'

/** Each rides the other's main vehicle, which is nearly always the same one. */
export const shareAVehicle = (a: Option, b: Option) =>
  a === b || (a.closed === b.closed && a.runs.includes(b.runs[0]!) && b.runs.includes(a.runs[0]!))

/** Each main vehicle once, in the form that suits the priority, with the best first. */
export const formsOf = (priority: Priority, options: Option[], first?: Option): Option[] => {
  const best =
    priority === 'fastest'
      ? (options.find((option) => option === first) ?? firstToArrive(options))
      : options.toSorted(ORDER[priority])[0]
  if (!best) return []
  const others = options.filter((option) => !shareAVehicle(option, best))
  return [best, ...formsOf(priority, others)]
}

/**
 * A way that loses to another is still worth knowing of at this share more effort than the
 * recommended one, or at the second in a list that would otherwise compare nothing.
 */
const NEARLY_AS_GOOD = 0.25
const WORTH_COMPARING = 0.6
const MOST_EXTRA_EFFORT = 20 * 60

export const isAllOneWay = ({ timetable }: Planning, list: Option[]) =>
  list.every((option) => isSameMainRide(timetable, option, list[0]!))

type Contenders = {
  /** All that the priority could list, the recommended one first. */
  eligible: Option[]
  forms: Option[]
  /** Those that gain too little on a stand-in, with the least costly first. */
  runnersUp: Option[]
}

/** Places go to other main rides, to other ways of reaching one, to runners-up, and last to later departures. */
export const fillPlaces = (
  planning: Planning,
  priority: Priority,
  { eligible, forms, runnersUp }: Contenders,
  { isCompared }: Worthwhile,
) => {
  const { timetable } = planning
  const recommended = eligible[0]!
  // The priority's own best and the recommended option always have places.
  const list = [...new Set([forms[0]!, recommended])]
  const hasCard = (option: Option) =>
    list.some((other) => (other === recommended ? other === option : shareAVehicle(option, other)))
  const admit = (options: Option[], deserves: (option: Option) => boolean) => {
    for (const option of options)
      if (list.length < MAX_ITINERARIES && !hasCard(option) && deserves(option)) list.push(option)
  }

  const isNewWay = (option: Option) =>
    isCompared(option) && !list.some((other) => isSameWay(timetable, option, other))
  const isNewMain = (option: Option) =>
    isNewWay(option) && !list.some((other) => isSameMainRide(timetable, option, other))
  const isFairAlternative = (option: Option) => {
    const share = isAllOneWay(planning, list) ? WORTH_COMPARING : NEARLY_AS_GOOD
    return (
      option.stages.length <= recommended.stages.length &&
      option.effort - recommended.effort <=
        Math.min(MOST_EXTRA_EFFORT, share * recommended.effort) &&
      !option.doublesBack &&
      !list.some(({ runs }) => runs.some((run) => option.runs.includes(run))) &&
      isNewMain(option)
    )
  }

  admit(forms, isNewMain)
  admit(forms, isNewWay)
  // A vehicle whose best form only repeats a listed way may have another form that is new.
  admit(eligible, (option) => isNewWay(option) && !shareAVehicle(option, recommended))
  if (priority !== 'less_walking') admit(runnersUp, isFairAlternative)
  admit(forms, () => true)
  return list
}
