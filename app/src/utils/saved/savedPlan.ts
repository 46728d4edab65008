import {
  type Itinerary,
  type PlanReply,
  planReplySchema,
  prioritySchema,
} from '@halfpast/contract/plan'
import { rankItineraries } from '@halfpast/contract/ranking'
import { z } from 'zod'

import { rideOfLeg } from '@/utils/alerts/ride'
import { distinctBy } from '@/utils/distinctBy'
import { allOptions, ridesOf, wayKey } from '@/utils/plan/options'
import type { SavedJourney } from '@/utils/saved/savedRoute'

/** Each costs a week of timetable for every ride. */
const MOST_WAYS = 3

/** The last search for one direction of a saved route. */
export const savedPlanSchema = planReplySchema.extend({
  priority: prioritySchema.default('fastest'),
  /** Epoch milliseconds. 0 for a plan that was not made for leaving at once. */
  searchedAt: z.number().default(0),
  /** One itinerary for each way of going whose timetables are kept. Their times mean nothing. */
  ways: planReplySchema.shape.itineraries.default([]),
})
export type SavedPlan = z.infer<typeof savedPlanSchema>

/** A reply with just the list for a journey's priority and mode. */
export const listFor = (plan: PlanReply, journey: SavedJourney) => ({
  ...plan,
  alternatives: [],
  itineraries: rankItineraries(allOptions(plan), journey),
  priority: journey.priority,
})

type List = PlanReply & Pick<SavedPlan, 'priority'>

/** For Fastest the best is the recommended one. A rider with another priority gets what they asked for. */
export const bestFirst = ({ itineraries, priority }: List) =>
  priority === 'fastest'
    ? [...itineraries].sort((a, b) => a.preference - b.preference)
    : itineraries

const fewWays = (options: Itinerary[]) => distinctBy(options, wayKey).slice(0, MOST_WAYS)

/** A plan that version 1.0 kept has only its itineraries. */
export const waysOf = (plan: SavedPlan | undefined) =>
  plan ? fewWays([...plan.ways, ...bestFirst(plan)]) : []

/** The first way, which the rider chose, always stays. The rest make room for the best one. */
export const savedPlanOf = (plan: List, ways: Itinerary[], searchedAt: number): SavedPlan => ({
  ...plan,
  searchedAt,
  ways: fewWays([...ways.slice(0, 1), ...bestFirst(plan).slice(0, 1), ...ways]),
})

export const ridesOfWay = (way: Itinerary) => ridesOf(way).map(rideOfLeg)

export const firstRidesOf = (ways: Itinerary[]) => ways.flatMap((way) => ridesOfWay(way)[0] ?? [])
