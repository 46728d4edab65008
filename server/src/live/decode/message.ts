import bindings, { type transit_realtime } from 'gtfs-realtime-bindings'
import protobuf from 'protobufjs'

import { forEachInSlices } from '../../util/slices'

const { FeedEntity, FeedHeader } = bindings.transit_realtime

export const FEED_PATHS = {
  positions: '/realtime/vehicle_positions',
  tripUpdates: '/realtime/trip_updates',
  alerts: '/realtime/service_alerts',
} as const
export type FeedName = keyof typeof FEED_PATHS
export const FEED_NAMES: readonly FeedName[] = ['tripUpdates', 'positions', 'alerts']

export type Feed<Report> = { atSec: number; reports: readonly Report[] }

/** A FeedMessage with its parts left as bytes, so that a large one can be decoded in slices. */
const Envelope = protobuf
  .parse('message Envelope { required bytes header = 1; repeated bytes entities = 2; }')
  .root.lookupType('Envelope')

/** The bindings give an absent number as 0, from the prototype. This gives null instead. */
export const numberIn = <Message extends object>(
  message: Message | null | undefined,
  field: keyof Message,
) => {
  if (!message || !Object.hasOwn(message, field)) return null
  const raw: unknown = message[field]
  const value = isLong(raw) ? raw.toNumber() : Number(raw)
  return Number.isFinite(value) ? value : null
}

const isLong = (value: unknown): value is { toNumber: () => number } =>
  typeof value === 'object' && value !== null && 'toNumber' in value

const YEAR_2001_SEC = Date.UTC(2001, 0) / 1000
const YEAR_2099_SEC = Date.UTC(2099, 0) / 1000

/** Epoch seconds, or null for a time that is absent or absurd. */
export const instantIn: typeof numberIn = (message, field) => {
  const sec = numberIn(message, field)
  return sec !== null && sec > YEAR_2001_SEC && sec < YEAR_2099_SEC ? sec : null
}

/** Makes a report of an entity, or null if it has nothing of use. */
export type EntityReader<Report> = (
  entity: transit_realtime.FeedEntity,
  feedSec: number,
  bytes: Uint8Array,
) => Report | null

/** Rejects bytes that are not a whole GTFS-Realtime message. */
export const readFeed = async <Report>(
  bytes: Uint8Array,
  readEntity: EntityReader<Report>,
  nowSec: number,
): Promise<Feed<Report>> => {
  const { header, entities } = Envelope.toObject(Envelope.decode(bytes), { arrays: true })
  const atSec = instantIn(FeedHeader.decode(header), 'timestamp') ?? nowSec
  const reports: Report[] = []
  await forEachInSlices<Uint8Array>(entities, (entity) => {
    const report = readEntity(FeedEntity.decode(entity), atSec, entity)
    if (report) reports.push(report)
  })
  return { atSec, reports }
}
