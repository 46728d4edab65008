import type { Way } from '../estimate/habits'
import { ERROR_BANDS } from '../estimate/likelyRange'
import type { Spread } from '../snapshot'

/** What is known of how the network runs. It outlives snapshots and timetables. */
export type Experience = { spreads: Record<Way, Spread> }

export const noExperience = (): Experience => ({ spreads: ERROR_BANDS })
