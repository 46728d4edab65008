import { likelyRange, runTimes, scheduledTimes } from '@halfpast/server/live/read'

import { replayer } from '../../bench/replay/replay'
import { randomFor } from '../../dev/simulator/random'
import { timetableOf } from '../support/network'
import { feedsOf, pointOnTrip, secOf } from '../support/realtime'

/** Stops are 2.5 km apart, and each hop is given 3 minutes. */
export const NETWORK = `
  route GAWC train
    A      B      C      D      E      F
    06:00  06:03  06:06  06:09  06:12  06:15  every=5 until=09:00`

export const LINE = timetableOf(NETWORK)

const POLL_SEC = 30
const DWELL_SEC = 30

/** How far a train has got, in stops. `left` and `reached` are its true times at each. */
const callsAt = ({ reached, left }, sec) => {
  const call = Math.max(
    0,
    reached.findLastIndex((at) => at <= sec),
  )
  if (call === reached.length - 1) return call
  return call + Math.max(0, sec - left[call]) / (reached[call + 1] - left[call])
}

/**
 * A morning on which each hop really takes `hopSec`, from leaving to leaving. `agency` gives the
 * error of a prediction, if there are any.
 */
export const morningOf = (
  date,
  { timetable = LINE, hopSec = () => 180, agency, waits = true } = {},
) => {
  const random = randomFor(date)
  const trains = timetable.trips.ids.map((tripId, trip) => {
    const { departures: due } = scheduledTimes(timetable, { trip, serviceDate: date })
    const [reached, left] = [[due[0] - 60], [due[0]]]
    for (let call = 1; call < due.length; call++) {
      reached.push(Math.round(left[call - 1] + hopSec({ call, trip, random }) - DWELL_SEC))
      left.push(Math.max(reached[call] + DWELL_SEC, waits ? due[call] : 0))
    }
    return { tripId, trip, due, reached, left }
  })
  const polls = []
  for (let sec = secOf(`${date} 05:59`); sec <= trains.at(-1).left.at(-1) + 60; sec += POLL_SEC) {
    const running = trains.filter(({ reached, left }) => sec >= reached[0] && sec <= left.at(-1))
    const positions = running.map((train) => ({
      tripId: train.tripId,
      ...pointOnTrip(timetable, train.tripId, callsAt(train, sec)),
    }))
    const updates = (agency ? running : []).flatMap(({ tripId, due, reached }) => {
      const stops = reached.flatMap((at, call) => {
        const delaySec = Math.round(at + agency(random) - due[call])
        return at > sec ? `${'ABCDEF'[call]} ${delaySec < 0 ? '' : '+'}${delaySec}` : []
      })
      return stops.length > 0 ? { tripId, stops: stops.join() } : []
    })
    polls.push({ sec, running, feeds: feedsOf({ at: sec * 1000, positions, updates }) })
  }
  return polls
}

/** Watches a morning, and gives what was said of each arrival ahead of a train under way. */
export const watchMorning = async (experience, date, options = {}) => {
  const timetable = options.timetable ?? LINE
  const take = replayer(timetable, experience)
  const said = []
  for (const { sec, running, feeds } of morningOf(date, options)) {
    const { snapshot } = await take(sec, { ...feeds, alerts: undefined })
    for (const { trip, reached, left } of running.filter((train) => train.left[0] < sec)) {
      const times = runTimes(timetable, snapshot, { trip, serviceDate: date })
      for (const [call, trueSec] of reached.entries()) {
        if (trueSec < sec + POLL_SEC) continue
        const { fromSec, toSec } = likelyRange(times, call, sec)
        // A train with no speed counts as arrived from the platform's end, 150 m out.
        const arrivedSec = trueSec - 0.06 * (trueSec - left[call - 1])
        said.push({
          trip,
          errorSec: Math.abs(arrivedSec - times.arrivals[call]),
          inside: Number(arrivedSec >= fromSec && arrivedSec <= toSec),
          widthSec: toSec - fromSec,
          leftEarly: Number(left[call] < times.departures[call] - 30),
        })
      }
    }
  }
  return said
}

export const meanOf = (said, field) => said.reduce((sum, one) => sum + one[field], 0) / said.length
