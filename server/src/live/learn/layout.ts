/** Where each weight lies in its lesson. Lessons are saved as they are, so any change needs a new `VERSION`. */
export const VERSION = 2

/** Knots, in seconds. What depends on these is learnt at each, and drawn straight between them. */
export const LATENESS_SEC = [-300, -120, -30, 30, 90, 180, 420]
export const AHEAD_SEC = [0, 300, 720, 1200, 3600]
export const MARGIN_AHEAD_SEC = [0, 120, 240, 420, 720, 1200, 3600]
/** Knots for the share of a hop that has been run. */
export const HOP_SHARES = [0, 0.2, 0.4, 0.6, 0.8, 1]

/** The parts of a day, first for weekdays and then for weekends. */
export const PERIODS_A_DAY = 8
export const STARTS_A_DAY = 48

/** The lengths of `Situation.signs` and `Outlook.traits`. */
const SIGN_COUNT = 16
const TRAIT_COUNT = 6

/** Hands out slots, one block after another. */
const blocks = () => {
  let taken = 0
  return (count: number) => (taken += count) - count
}

const inMode = blocks()
/** The running times of every vehicle of a mode. */
export const MODE = {
  length: inMode(1),
  lateness: inMode(LATENESS_SEC.length),
  period: inMode(2 * PERIODS_A_DAY),
  retimed: inMode(1),
  lostLatelySec: inMode(1),
  restLength: inMode(1),
  restLateness: inMode(LATENESS_SEC.length),
  restRetimed: inMode(1),
  restShare: inMode(HOP_SHARES.length),
  restStanding: inMode(1),
  slots: inMode(0),
}

const inPattern = blocks()
/** The runs that link two ends with the same number of stops. */
export const PATTERN = {
  pace: inPattern(1),
  start: inPattern(2 * STARTS_A_DAY),
  slots: inPattern(0),
}

const inHop = blocks()
/** One mode's way from a stop to the next. The `SPOT` rows follow, each with a slot for every spot along it. */
export const HOP = {
  usualSec: inHop(1),
  unrestSec: inHop(1),
  waits: inHop(1),
  whole: inHop(1),
  retimed: inHop(1),
  lateness: inHop(LATENESS_SEC.length),
  period: inHop(2 * PERIODS_A_DAY),
  rest: inHop(1),
  leanTo: inHop(AHEAD_SEC.length),
  leanFrom: inHop(AHEAD_SEC.length),
  rangeTo: inHop(2),
  rangeFrom: inHop(2),
  spots: inHop(0),
}

const inSpots = blocks()
export const SPOT = {
  rest: inSpots(1),
  restStanding: inSpots(1),
  lean: inSpots(4),
  rows: inSpots(0),
}

const inStage = blocks()
const signsAndTraits = () => ({
  signs: inStage(AHEAD_SEC.length * SIGN_COUNT),
  traits: inStage(AHEAD_SEC.length * TRAIT_COUNT),
})
/** A mode's runs at one `Stage`. The range has two sides, without a prediction and with one. */
export const STAGE = {
  lean: signsAndTraits(),
  range: [signsAndTraits(), signsAndTraits()],
  predictedRange: [signsAndTraits(), signsAndTraits()],
  margin: inStage(MARGIN_AHEAD_SEC.length),
  slots: inStage(0),
}

/** Where each record of the sources ends, in seconds ahead. */
export const RECORD_ENDS_SEC = [90, 180, 360, 600, 900, 1800, Infinity]
/** The shares that another source may have in an estimate, beside our own forecast. */
export const MIXES = [0, 0.1, 0.2, 0.35, 0.5, 0.65, 0.8, 0.9, 0.95, 1]

const inRecord = blocks()
/** What each mix has cost lately. A stage has a record for each time ahead and `STANDING`. */
export const RECORD = {
  agencyBiasSec: inRecord(1),
  withDraft: inRecord(MIXES.length),
  withAgency: inRecord(MIXES.length),
  slots: inRecord(0),
}
/** The further the agency's time is from our own, the likelier that one has news or is mistaken. */
export const APART_SEC = [45, 180]
/** How the agency's time stands to our own. After `near` comes one for each of `APART_SEC`. */
export const STANDING = { silent: 0, near: 1, count: 2 + APART_SEC.length }
export const RECORDS_SLOTS = STANDING.count * RECORD_ENDS_SEC.length * RECORD.slots
