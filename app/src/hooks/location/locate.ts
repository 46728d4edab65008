import { metersBetween } from '@halfpast/contract/geo'
import { MINUTE_MS } from '@halfpast/contract/time'
import { queryOptions, type QueryFunctionContext } from '@tanstack/react-query'
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
} from 'expo-location'

const EXACT_METERS = 200
/** A phone that lies still gives fixes that wander about this far. */
const WANDER_METERS = 10
const STROLL_MPS = 0.5

const isExact = ({ coords }: LocationObject) => (coords.accuracy ?? 0) <= EXACT_METERS

const recentFix = () =>
  getLastKnownPositionAsync({ maxAge: MINUTE_MS, requiredAccuracy: EXACT_METERS })

/** One poor fix, as under a roof, does not undo a good one of the last minute. */
const newFix = async () => {
  const fix = await getCurrentPositionAsync({
    accuracy: Accuracy.High,
    // With location switched off, Android would otherwise show its dialog at every poll.
    mayShowUserSettingsDialog: false,
  })
  return isExact(fix) ? fix : ((await recentFix()) ?? fix)
}

const positionOf = (fix: LocationObject) => {
  const { heading, latitude: lat, longitude: lon, speed } = fix.coords
  return { isExact: isExact(fix), point: { lat, lon }, sighting: { heading, lat, lon, speed } }
}
export type Position = ReturnType<typeof positionOf>

const hasStoodStill = (before: Position, after: Position) =>
  before.isExact === after.isExact &&
  metersBetween(before.point, after.point) < WANDER_METERS &&
  [before, after].every(({ sighting }) => (sighting.speed ?? 0) < STROLL_MPS)

/** A new fix can take seconds, so the first answer is one that the phone already has. */
const locate = async ({ client, queryKey }: QueryFunctionContext) => {
  const before = client.getQueryData<Position>(queryKey)
  const after = positionOf((!before && (await recentFix())) || (await newFix()))
  return before && hasStoodStill(before, after) ? before : after
}

export const positionQuery = queryOptions({ queryFn: locate, queryKey: ['location', 'position'] })
