import '@/translations/i18n'
import { metersBetween } from '@halfpast/contract/geo'
import { isRide } from '@halfpast/contract/plan'
import { expect, onTestFinished, test } from 'vitest'

import { advance } from '@/utils/guidance/advance'
import { outlookOf } from '@/utils/guidance/outlook'
import { beginJourney, needsReroute, stageOf } from '@/utils/guidance/progress'

import { fixesAlong } from '../../dev/browser/replay'
import { emptyFeeds } from '../../dev/simulator/feeds'
import { LOCALITY_PAIRS } from '../planner/localities'
import { startStack } from '../support/stack'

const data = process.env.REAL_DATA_DIR

/** A simulated rider who keeps to the plan, placed up to 8 m out. */
const fixesOf = ({ legs }) =>
  legs.flatMap((leg, legIndex) =>
    fixesAlong(leg, isRide(leg) ? 40 : 6).map((fix, index) => ({
      ...fix,
      isMidway:
        Math.min(metersBetween(fix, leg.from), metersBetween(fix, leg.to)) >
        (isRide(leg) ? 1000 : 150),
      lat: fix.lat + 5e-5 * Math.sin(index * 2.4),
      legIndex,
      lon: fix.lon + 6e-5 * Math.cos(index * 1.7),
    })),
  )

const faultsOf = (itinerary) => {
  const fixes = fixesOf(itinerary)
  const faults = new Set<string>()
  let progress = beginJourney(itinerary.legs)
  const states = fixes.map((fix) => (progress = advance(progress, fix)))
  if (stageOf(progress) !== 'arrived') faults.add('never arrives')

  for (const [index, { isMidway, legIndex }] of fixes.entries()) {
    const state = states[index]
    const trouble = outlookOf(itinerary, state, undefined).trouble?.kind
    if (needsReroute(state) || trouble) faults.add(`${trouble ?? 'reroute'} on leg ${legIndex}`)
    if (isMidway && state.legIndex !== legIndex) faults.add(`lost on leg ${legIndex}`)
    if (!isMidway || index % 23 > 0) continue

    const minute = fixes.slice(index).filter(({ atMs }) => atMs <= fixes[index].atMs + 60_000)
    for (let lockedOn = 0; lockedOn < legIndex; lockedOn++) {
      const onLeg = states.filter((_, at) => fixes[at].legIndex === lockedOn)
      const found = minute.reduce(advance, onLeg[onLeg.length >> 1] ?? states[0])
      if (found.legs[found.legIndex]?.to !== itinerary.legs[legIndex].to)
        faults.add(`locked on leg ${lockedOn}, not found on ${legIndex}`)
    }
  }
  return [...faults]
}

test.skipIf(!data)(
  'journeys between the localities are followed, and found within a minute of unlocking',
  async () => {
    const stack = await startStack({ at: '2026-10-21T08:00:00+10:30', data, feeds: emptyFeeds })
    onTestFinished(stack.close)
    const itineraries = []
    for (const pair of LOCALITY_PAIRS)
      itineraries.push(...(await stack.post('/plan', pair)).itineraries.slice(0, 2))

    expect(itineraries.length).toBeGreaterThan(100)
    expect(
      itineraries.flatMap((each) =>
        faultsOf(each).map(
          (fault) => `${each.legs.map((leg) => leg.route?.name ?? leg.meters).join()}: ${fault}`,
        ),
      ),
    ).toEqual([])
  },
)
