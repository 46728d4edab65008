import type { Itinerary, ModeFilter, PlanReply } from '@halfpast/contract/plan'
import { adelaideDate, clockTime } from '@halfpast/contract/time'
import { getFixedT } from 'i18next'

import { isArriveBy, type Journey } from '@/utils/plan/journey'
import { arriveMs, comparedOptions, departMs, ridesOf, shownOptions } from '@/utils/plan/options'
import { timeAndDay } from '@/utils/plan/wording'

const MOST_WAYS = 3

const t = getFixedT(null, ['assistant', 'common', 'plan'])

const modesOf = (option: Itinerary) => [...new Set(ridesOf(option).map(({ kind }) => kind))]

const wayText = (option: Itinerary) => {
  const modes = modesOf(option).map((mode) => t(`common:modes.${mode}`).toLowerCase())
  if (modes.length === 0) return t('compare.onFoot')
  return t('compare.by', { modes: modes.join(t('compare.and')) })
}

/**
 * The best option of each way to go (train, bus, tram, a mix or on foot), the asked-for one first.
 * The best by bus heads Plan's list for buses, and may be missing from its list for all modes.
 */
const bestOfEachWay = (reply: PlanReply, journey: Journey, nowMs: number) => {
  const bestFirst = (modeFilter: ModeFilter) => {
    const options = shownOptions(reply, { ...journey, modeFilter }, nowMs)
    const leavesLatest = journey.priority === 'fastest' && isArriveBy(journey)
    return leavesLatest ? options.sort((a, b) => departMs(b) - departMs(a)) : options
  }
  const heads = ([journey.modeFilter, 'train', 'bus'] as const).flatMap((mode) =>
    bestFirst(mode).slice(0, 1),
  )

  const best = new Map<string, Itinerary>()
  for (const option of [...heads, ...bestFirst('both')]) {
    const modes = modesOf(option)
    const way = modes.length > 1 ? 'mixed' : modes.join()
    if (!best.has(way)) best.set(way, option)
  }
  return [...best.values()].slice(0, MOST_WAYS)
}

const wordingOfBest = (best: Itinerary, journey: Journey, isAdvised: boolean) => {
  if (isAdvised && ridesOf(best).length === 0) return 'walkIt'
  // The best of one mode need not be the best of all, so it is not called that.
  if (journey.modeFilter !== 'both')
    return isAdvised || journey.priority !== 'fastest' ? 'oneMode' : 'atBest'
  return `best.${journey.priority === 'fastest' && isArriveBy(journey) ? 'latest' : journey.priority}` as const
}

/** A sentence each for Plan's recommended option, the best by the priority if that is another, and the other ways to go. */
export const comparisonText = (
  reply: PlanReply,
  journey: Journey,
  { distanceText, nowMs }: { distanceText: (meters: number) => string; nowMs: number },
) => {
  const [best, ...rest] = bestOfEachWay(reply, journey, nowMs)
  if (!best) return ''
  const advised =
    comparedOptions(reply, journey, nowMs).find(({ recommended }) => recommended)?.option ?? best
  // A rider who asked for less walking or fewer transfers hears that first.
  const lead = journey.priority === 'fastest' ? advised : best
  const [verb, timeOf] = isArriveBy(journey)
    ? (['leave', departMs] as const)
    : (['arrive', arriveMs] as const)

  const factsOf = (option: Itinerary) => {
    const atMs = timeOf(option)
    const isDaySaid = option.id !== lead.id && adelaideDate(atMs) === adelaideDate(timeOf(lead))
    const count = option.transfers
    const facts = {
      distance: distanceText(option.walkMeters),
      timing: t(`compare.${verb}`, {
        time: isDaySaid ? clockTime(atMs) : timeAndDay(atMs, adelaideDate(nowMs)),
      }),
      transfers: count === 0 ? t('plan:card.direct') : t('plan:card.transfers', { count }),
    }
    return {
      ...facts,
      outcome: t(`compare.outcome.${journey.priority}`, facts),
      way: wayText(option),
    }
  }

  const isAdvised = advised.id === best.id
  const sentences = [
    t(`compare.${wordingOfBest(best, journey, isAdvised)}`, factsOf(best)),
    !isAdvised && t('compare.recommended', factsOf(advised)),
  ]
  if (lead.id !== best.id) sentences.reverse()
  const others = rest
    .filter(({ id }) => id !== advised.id)
    .map((option) => t('compare.other', factsOf(option)))
    .join(t('compare.also'))
  return [...sentences, others && t('compare.others', { others })].filter(Boolean).join(' ')
}
