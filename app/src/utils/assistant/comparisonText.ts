import type { Itinerary, ModeFilter, PlanReply } from '@halfpast/contract/plan'
import { adelaideDate } from '@halfpast/contract/time'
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

/** A sentence each for Plan's recommended option, the best by the priority if that is another, and the other ways to go. */
export const comparisonText = (
  reply: PlanReply,
  journey: Journey,
  { distanceText, nowMs }: { distanceText: (meters: number) => string; nowMs: number },
) => {
  const factsOf = (option: Itinerary) => {
    const [verb, atMs] = isArriveBy(journey)
      ? (['leave', departMs(option)] as const)
      : (['arrive', arriveMs(option)] as const)
    const count = option.transfers
    const facts = {
      distance: distanceText(option.walkMeters),
      timing: t(`compare.${verb}`, { time: timeAndDay(atMs, adelaideDate(nowMs)) }),
      transfers: count === 0 ? t('plan:card.direct') : t('plan:card.transfers', { count }),
    }
    return {
      ...facts,
      outcome: t(`compare.outcome.${journey.priority}`, facts),
      way: wayText(option),
    }
  }

  const [best, ...rest] = bestOfEachWay(reply, journey, nowMs)
  if (!best) return ''
  const advised = comparedOptions(reply, journey, nowMs).find(
    ({ recommended }) => recommended,
  )?.option
  const contest =
    journey.priority === 'fastest' && isArriveBy(journey) ? 'latest' : journey.priority
  // The best of one mode need not be the best of all, so it is not called that.
  const wording = journey.modeFilter === 'both' ? (`best.${contest}` as const) : 'oneMode'
  const others = rest
    .filter(({ id }) => id !== advised?.id)
    .map((option) => t('compare.other', factsOf(option)))
    .join(t('compare.also'))
  const isAdvised = !advised || advised.id === best.id
  const lead = isAdvised
    ? t(`compare.${ridesOf(best).length === 0 ? 'walkIt' : wording}`, factsOf(best))
    : t('compare.recommended', factsOf(advised))
  return [
    lead,
    !isAdvised && t(`compare.${wording === 'oneMode' ? 'atBest' : wording}`, factsOf(best)),
    others && t('compare.others', { others }),
  ]
    .filter(Boolean)
    .join(' ')
}
