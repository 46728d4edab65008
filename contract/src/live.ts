import { z } from 'zod'

import { replacementSchema, substituteStopSchema } from './closures'
import { feedIdSchema, restrictionSchema, routeBadgeSchema, stopDetailSchema } from './network'
import { statusSchema } from './status'
import { stoppingSchema } from './stopping'
import { dateSchema, instantSchema } from './time'

/** What every live reply starts with. */
export const liveStampSchema = z.object({
  /** When the live state was worked out. */
  asOf: instantSchema,
  /** False when the feeds are dead or frozen, so that every time is the timetable's. */
  liveAvailable: z.boolean(),
  /** The agency's stamp on the newest live data that was of use. Screens show its age. */
  dataAt: instantSchema.nullable().default(null),
  /** The timetable does not cover today, so an empty list does not mean that nothing runs. */
  timetableEnded: z.boolean().default(false),
})
export type LiveStamp = z.infer<typeof liveStampSchema>

export const serviceAlertSchema = z.object({
  /** Made from the alert's text, so it stays the same from one poll to the next. */
  id: z.string(),
  routeIds: z.array(z.string()),
  stopIds: z.array(z.string()),
  header: z.string(),
  /** Plain text, with line breaks between paragraphs. */
  body: z.string(),
  activeFrom: instantSchema,
  activeTo: instantSchema.nullable(),
  /** False for works that have not started. */
  active: z.boolean(),
  kind: z.enum(['stop_closed', 'stop_moved', 'detour', 'closure', 'notice']),
  links: z.array(z.object({ text: z.string(), url: z.string() })),
})
export type ServiceAlert = z.infer<typeof serviceAlertSchema>

/** When a run is at one of its stops. */
export const callTimeSchema = z.object({
  scheduledAt: instantSchema,
  expectedAt: instantSchema.nullable(),
  status: statusSchema,
  delaySec: z.int(),
  /**
   * Set on a `scheduled` call whose run was late when its live data ended. The call stays listed
   * until `scheduledAt` plus this.
   */
  lastSeenLateSec: z.int().optional(),
})
export type CallTime = z.infer<typeof callTimeSchema>

/** Why a call will not be made, or a ride cannot be taken. */
export const disruptionSchema = z.enum(['cancelled', 'not_stopping', 'skips_destination'])
export type Disruption = z.infer<typeof disruptionSchema>

const departureSchema = z.object({
  tripId: z.string(),
  serviceDate: dateSchema,
  /** Index into the trip's stops, which tells the two calls of a loop apart. */
  call: z.int(),
  routeId: z.string(),
  route: routeBadgeSchema,
  stopId: z.string(),
  /** Where to stand at a bus interchange, such as "Zone B". */
  zone: z.string().nullable(),
  headsign: z.string(),
  /** The heading that a station's board groups trains and trams under. Null for buses. */
  direction: z.string().nullable(),
  /** From here to its destination. Null for a bus, and when no station lies between. */
  stopping: stoppingSchema.nullable().default(null),
  ...callTimeSchema.shape,
  realtime: z.boolean(),
  /** The service runs but skips this stop. Its status is `cancelled`. */
  notStopping: z.boolean(),
  /** Set when not everybody can simply turn up and ride. */
  restriction: restrictionSchema.nullable(),
  waitingForIncoming: z.boolean(),
})
export type Departure = z.infer<typeof departureSchema>

const connectingStopSchema = z.object({
  id: z.string(),
  name: z.string(),
  meters: z.int(),
  routes: z.array(routeBadgeSchema),
})
export type ConnectingStop = z.infer<typeof connectingStopSchema>

const substituteDepartureSchema = departureSchema.extend({ stop: substituteStopSchema })
export type SubstituteDeparture = z.infer<typeof substituteDepartureSchema>

export const BOARD_LENGTH = 10
export const LONGEST_BOARD = 100

export const departuresQuerySchema = z.object({
  stopId: feedIdSchema,
  /** Only this route. A train's or tram's stands for its whole line. */
  routeId: feedIdSchema.optional(),
  /** Starts the list later than now. */
  at: instantSchema.optional(),
  /** This many within a day, in place of 10 within 2 hours. */
  limit: z.coerce.number().int().min(1).max(LONGEST_BOARD).optional(),
})
export type DeparturesQuery = z.infer<typeof departuresQuerySchema>

export const departuresReplySchema = liveStampSchema.extend({
  stop: stopDetailSchema,
  departures: z.array(departureSchema),
  /** With no departures: when the next one leaves, if that is within 14 days. */
  nextAt: instantSchema.nullable().default(null),
  /** Set at a station while buses replace its trains, or will within 2 hours. */
  substitute: z
    .object({
      closures: z.array(replacementSchema),
      departures: z.array(substituteDepartureSchema),
      /** The headsigns of buses that call near the station but take nobody on. */
      setDownOnly: z.array(z.string()),
    })
    .nullable()
    .default(null),
  /** Alerts that name this stop. */
  alerts: z.array(serviceAlertSchema),
  /** The other alerts on its routes, to be folded away. */
  routeAlerts: z.array(serviceAlertSchema),
  /** Bus and tram stops near a railway station, nearest first. Empty elsewhere. */
  connections: z.array(connectingStopSchema),
})
export type DeparturesReply = z.infer<typeof departuresReplySchema>

const occupancySchema = z.enum(['many_seats', 'few_seats', 'standing', 'full'])
export type Occupancy = z.infer<typeof occupancySchema>

const vehiclePositionSchema = z.object({
  tripId: z.string(),
  serviceDate: dateSchema,
  routeId: z.string(),
  route: routeBadgeSchema,
  headsign: z.string(),
  lat: z.number(),
  lon: z.number(),
  bearing: z.number().nullable(),
  updatedAt: instantSchema,
  /** At the next stop. */
  status: statusSchema,
  delaySec: z.int(),
})
export type VehiclePosition = z.infer<typeof vehiclePositionSchema>

export const vehiclesReplySchema = liveStampSchema.extend({
  vehicles: z.array(vehiclePositionSchema),
})
export type VehiclesReply = z.infer<typeof vehiclesReplySchema>

export const alertsReplySchema = z.object({ alerts: z.array(serviceAlertSchema) })

const tripStopSchema = z.object({
  stopId: z.string(),
  /** The station or interchange that holds the stop, or else the stop's own id. */
  stationId: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** The departure, as the stop's board shows it. At the last stop, the arrival. */
  ...callTimeSchema.shape,
  scheduledArrivalAt: instantSchema,
  expectedArrivalAt: instantSchema.nullable(),
  /** The range of the arrival. Null for a passed stop and without live data. */
  likely: z.object({ from: instantSchema, to: instantSchema }).nullable(),
  passed: z.boolean(),
  /** When live data showed the vehicle reach the stop. Without it, a passed stop only "was due". */
  arrivedAt: instantSchema.optional(),
  skipped: z.boolean(),
  /** An alert has this stop closed or moved when the run is there. */
  disrupted: z.boolean(),
  canBoard: z.boolean(),
  canAlight: z.boolean(),
})
export type TripStop = z.infer<typeof tripStopSchema>

/** What an estimate chiefly rests on: the vehicle's position, the agency, or its previous run. */
const estimateSourceSchema = z.enum(['position', 'prediction', 'incoming'])
export type EstimateSource = z.infer<typeof estimateSourceSchema>

/** Where a fresh position puts the vehicle among its stops. */
const progressSchema = z.object({
  /** Index of the first stop not yet left. */
  nextCall: z.int(),
  /** It stands at that stop. */
  atStop: z.boolean(),
  /** The share of the way from the previous stop: 0 has just left it, 1 has arrived. */
  fraction: z.number(),
  metersToNext: z.int(),
  /** Fresh positions show it standing for much longer than a stop takes. */
  held: z.boolean(),
})
export type Progress = z.infer<typeof progressSchema>

export const tripParamsSchema = z.object({ id: feedIdSchema })
export const tripQuerySchema = z.object({ date: dateSchema.optional() })

export const tripReplySchema = liveStampSchema.extend({
  tripId: z.string(),
  serviceDate: dateSchema,
  route: routeBadgeSchema,
  headsign: z.string(),
  cancelled: z.boolean(),
  stops: z.array(tripStopSchema),
  /** Null when every time is the timetable's. */
  estimate: z.object({ source: estimateSourceSchema, updatedAt: instantSchema }).nullable(),
  progress: progressSchema.nullable(),
  /** It will leave late because the vehicle is still on its previous run. */
  waitingForIncoming: z.boolean(),
  /** The three extra fields are null unless the vehicle itself reports them. */
  vehicle: vehiclePositionSchema
    .extend({
      wheelchair: z.boolean().nullable(),
      airConditioned: z.boolean().nullable(),
      occupancy: occupancySchema.nullable(),
    })
    .nullable(),
  /** The trip's shape, encoded. */
  polyline: z.string(),
  /** Alerts about the whole route, or about a stop of this trip. */
  alerts: z.array(serviceAlertSchema),
})
export type TripReply = z.infer<typeof tripReplySchema>

/** For `GET /trips/:id/onward`. `call` indexes the trip's stops. */
export const onwardQuerySchema = tripQuerySchema.extend({
  call: z.coerce.number().int().min(0),
})

const onwardServiceSchema = departureSchema.extend({
  stopName: z.string(),
  walkMeters: z.int(),
  /** Time left over after arriving and walking there. */
  spareSec: z.int(),
})
export type OnwardService = z.infer<typeof onwardServiceSchema>

export const onwardReplySchema = liveStampSchema.extend({
  services: z.array(onwardServiceSchema),
})
export type OnwardReply = z.infer<typeof onwardReplySchema>
