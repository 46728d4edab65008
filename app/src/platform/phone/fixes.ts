import { Accuracy, watchHeadingAsync, watchPositionAsync } from 'expo-location'

import type { WatchFixes } from '@/platform/fixes'

export const watchPhoneFixes: WatchFixes = (onFix) => {
  let heading: number | null = null

  // Either can fail alone: not every phone has a compass.
  const watches = Promise.allSettled([
    watchHeadingAsync(({ trueHeading }) => {
      heading = trueHeading < 0 ? null : trueHeading
    }),
    watchPositionAsync(
      { accuracy: Accuracy.BestForNavigation, distanceInterval: 0, timeInterval: 1000 },
      ({ coords, timestamp }) =>
        onFix({
          accuracyMeters: coords.accuracy ?? 0,
          atMs: timestamp,
          heading,
          lat: coords.latitude,
          lon: coords.longitude,
        }),
    ),
  ])

  const stop = async () => {
    for (const watch of await watches) if (watch.status === 'fulfilled') watch.value.remove()
  }
  return () => void stop()
}
