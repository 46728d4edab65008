import { hash } from 'node:crypto'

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

/** A FeedMessage with its parts left as bytes, so that a large one can be decoded in slices. */
const Envelope = protobuf
  .parse('message Envelope { required bytes header = 1; repeated bytes entities = 2; }')
  .root.lookupType('Envelope')

/** The bindings give an absent number as 0, from the prototype. This gives null instead. */
export const numberIn = <Part extends object>(
  message: Part | null | undefined,
  field: keyof Part,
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

export type Message = {
  /** The header's own time. */
  stampSec: number
  /** Its entities change those of earlier messages, and do not replace them all. */
  isDifferential: boolean
  entities: Uint8Array[]
  /** Tells whether two messages differ in more than their headers. */
  digest: string
}

/** Throws on bytes that are not a whole GTFS-Realtime message. */
export const openMessage = (bytes: Uint8Array, nowSec: number): Message => {
  const envelope = Envelope.toObject(Envelope.decode(bytes), { arrays: true })
  const header = FeedHeader.decode(envelope.header)
  return {
    stampSec: instantIn(header, 'timestamp') ?? nowSec,
    isDifferential: header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL,
    entities: envelope.entities,
    digest: hash('sha1', Buffer.concat(envelope.entities)),
  }
}

/** A report, with its entity's id and the time of the message that brought it. */
export type Entry<Report> = { id: string; atSec: number; report: Report }

/** A message's entries, after those of `standing` that it neither replaces nor deletes. */
export const readEntries = async <Report>(
  { entities }: Message,
  read: EntityReader<Report>,
  atSec: number,
  standing: readonly Entry<Report>[],
) => {
  const entries: Entry<Report>[] = []
  const ids = new Set<string>()
  await forEachInSlices(entities, (bytes) => {
    const entity = FeedEntity.decode(bytes)
    const report = entity.isDeleted ? null : read(entity, atSec, bytes)
    ids.add(entity.id)
    if (report) entries.push({ id: entity.id, atSec, report })
  })
  return [...standing.filter(({ id }) => !ids.has(id)), ...entries]
}
