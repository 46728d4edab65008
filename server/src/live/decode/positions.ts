import type { Occupancy } from '@halfpast/contract/live'
import protobuf from 'protobufjs'

import type { Vehicle } from '../snapshot'
import { instantIn, numberIn, type EntityReader } from './message'
import { runNameOf, type RunName } from './runName'

export type PositionReport = { run: RunName; vehicle: Vehicle }

/** The path from a FeedEntity to what the bindings skip: a newer field, and Adelaide Metro's extension 1999. */
const ExtendedEntity = protobuf
  .parse(
    `message Entity { optional Position position = 4; }
     message Position { optional Descriptor descriptor = 8; }
     message Descriptor { optional int32 access = 4; optional Features features = 1999; }
     message Features { optional bool airConditioned = 1; optional int32 wheelchair = 2; }`,
  )
  .root.lookupType('Entity')

type Descriptor = { access?: number; features?: { airConditioned?: boolean; wheelchair?: number } }

/** By the value of the standard's WheelchairAccessible. */
const ACCESS = [null, null, true, false]

const featuresOf = (entity: Uint8Array) => {
  const { access = 0, features = {} }: Descriptor =
    ExtendedEntity.toObject(ExtendedEntity.decode(entity)).position?.descriptor ?? {}
  const { wheelchair, airConditioned = null } = features
  return {
    wheelchair: ACCESS[access] ?? (wheelchair === undefined ? null : wheelchair === 1),
    airConditioned,
  }
}

/** By the value of OccupancyStatus, from EMPTY to NOT_ACCEPTING_PASSENGERS. */
const OCCUPANCIES: readonly Occupancy[] = [
  'many_seats',
  'many_seats',
  'few_seats',
  'standing',
  'standing',
  'full',
  'full',
]

export const readPosition: EntityReader<PositionReport> = (entity, feedSec, bytes) => {
  const { trip, position } = entity.vehicle ?? {}
  if (!trip || !position) return null
  const { latitude: lat, longitude: lon } = position
  // A receiver with no fix reports 0, 0.
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && lat !== 0 && lon !== 0
  if (!isOnEarth) return null
  const occupancy = numberIn(entity.vehicle, 'occupancyStatus')
  return {
    run: runNameOf(trip),
    vehicle: {
      lat,
      lon,
      bearing: numberIn(position, 'bearing'),
      metersPerSec: numberIn(position, 'speed'),
      atSec: Math.min(instantIn(entity.vehicle, 'timestamp') ?? feedSec, feedSec),
      ...featuresOf(bytes),
      occupancy: occupancy === null ? null : (OCCUPANCIES[occupancy] ?? null),
    },
  }
}
