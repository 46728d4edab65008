import type { Feed } from '../decode/feeds'
import { namesOneRun, type RunName } from '../decode/runName'

/** How well a feed of updates or positions is coming through. */
export type Reception<Report> = {
  /** The latest message that was of use. It stands while later ones are not. */
  used?: Feed<Report>
  /** The newest stamp among its reports that fit the timetable. */
  dataSec: number | null
  /** The share of the latest message that fits the timetable, or null if it names no run. */
  matchedShare: number | null
}

export const NO_RECEPTION = { dataSec: null, matchedShare: null }

/** A new timetable renames up to a fifth of the trips. With this few left, the matches are chance. */
const CHANCE_SHARE = 0.1

/** Judges a message by the stamps of those of its reports that fit the timetable. */
export const receive = <Report extends { run: RunName }>(
  before: Reception<Report>,
  feed: Feed<Report>,
  matchedSecs: readonly number[],
): Reception<Report> => {
  const named = feed.reports.filter(({ run }) => namesOneRun(run)).length
  const matchedShare = named === 0 ? null : matchedSecs.length / named
  if (matchedShare === null || matchedShare <= CHANCE_SHARE) return { ...before, matchedShare }
  return { used: feed, dataSec: matchedSecs.reduce((a, b) => Math.max(a, b)), matchedShare }
}
