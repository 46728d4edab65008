import type { WatchFixes } from '@/platform/fixes'
import { useGuidedJourney } from '@/stores/guidance'

import { fixesAlong } from './replay'

const REPLAY_STEP_MS = 500

const watchGeolocation: WatchFixes = (onFix) => {
  const watch = navigator.geolocation.watchPosition(({ coords }) =>
    onFix({
      accuracyMeters: coords.accuracy,
      atMs: Date.now(),
      heading: coords.heading,
      lat: coords.latitude,
      lon: coords.longitude,
    }),
  )
  return () => navigator.geolocation.clearWatch(watch)
}

const replayJourney: WatchFixes = (onFix) => {
  const legs = useGuidedJourney.getState().journey?.itinerary.legs ?? []
  const fixes = legs.flatMap((leg) => fixesAlong(leg, leg.kind === 'walk' ? 10 : 150))
  const timer = setInterval(() => {
    const fix = fixes.shift()
    if (fix) onFix(fix)
  }, REPLAY_STEP_MS)
  return () => clearInterval(timer)
}

/** A preview opened at `/?replay` travels each guided journey by itself. */
export const watchBrowserFixes = new URLSearchParams(location.search).has('replay')
  ? replayJourney
  : watchGeolocation
