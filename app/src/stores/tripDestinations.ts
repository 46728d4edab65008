import { z } from 'zod'

import { createPersistedStore } from '@/stores/persisted'

const MOST_KEPT = 20

const destinationSchema = z.object({
  /** A `runKey`. */
  run: z.string(),
  call: z.int(),
  stopId: z.string(),
  /** The destination of the link that the rider overruled. */
  insteadOf: z.string().optional(),
})
type TripDestination = z.infer<typeof destinationSchema>

/** Where the rider chose to get off their latest runs. */
export const useTripDestinations = createPersistedStore({
  name: 'tripDestinations',
  schema: z.object({ chosen: z.array(destinationSchema).default([]) }),
})

export const chooseDestination = (destination: TripDestination) =>
  useTripDestinations.change((state) => {
    const others = state.chosen.filter(({ run }) => run !== destination.run)
    state.chosen = [destination, ...others].slice(0, MOST_KEPT)
  })
