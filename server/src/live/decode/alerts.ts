import type { ServiceAlert } from '@halfpast/contract/live'
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings'
import protobuf from 'protobufjs'

import type { Period } from '../snapshot'
import { plainTextOf } from './alertText'
import { instantIn, numberIn, type EntityReader } from './message'
import { runNameOf, type RunName } from './runName'

/** One thing that an alert is about. It means all of its parts at once, and an absent id is "". */
export type Selector = {
  agencyId: string
  routeType: number | null
  routeId: string
  direction: number | null
  run: RunName | null
  stopId: string
}

export type AlertReport = Pick<ServiceAlert, 'header' | 'body' | 'links'> & {
  effect: transit_realtime.Alert.Effect
  selectors: Selector[]
  periods: Period[]
}

/** The path from a FeedEntity to two fields that are newer than the bindings. */
const NewerEntity = protobuf
  .parse(
    `message Entity { optional Alert alert = 5; }
     message Alert { repeated Range communication = 2; repeated Range impact = 3; }
     message Range { optional uint64 start = 1; optional uint64 end = 2; }`,
  )
  .root.lookupType('Entity')

type Ranges = readonly transit_realtime.ITimeRange[]

/** When services are affected, or else when the alert is to be shown, or else always. */
const rangesOf = (entity: Uint8Array, active: Ranges): Ranges => {
  const { communication = [], impact = [] }: Record<string, Ranges> = NewerEntity.toObject(
    NewerEntity.decode(entity),
  ).alert
  return [impact, active, communication].find((ranges) => ranges.length > 0) ?? [{}]
}

/** Adelaide gives a start and its end as two entries. */
const pairPeriods = (ranges: Ranges) => {
  const periods: Period[] = []
  for (const range of ranges) {
    const [startSec, endSec] = [instantIn(range, 'start'), instantIn(range, 'end')]
    const open = periods.at(-1)
    if (startSec === null && open?.endSec === null && (endSec ?? 0) > (open.startSec ?? 0))
      open.endSec = endSec
    else periods.push({ startSec, endSec })
  }
  return periods
}

const englishOf = (text: transit_realtime.ITranslatedString | null | undefined) => {
  const translations = text?.translation ?? []
  const english =
    translations.find(({ language }) => /^en\b/i.test(language ?? '')) ??
    translations.find(({ language }) => !language)
  return (english ?? translations[0])?.text ?? ''
}

const selectorOf = (entity: transit_realtime.IEntitySelector): Selector => {
  const run = entity.trip ? runNameOf(entity.trip) : null
  return {
    agencyId: entity.agencyId ?? '',
    routeType: numberIn(entity, 'routeType'),
    routeId: entity.routeId || run?.routeId || '',
    direction: numberIn(entity, 'directionId') ?? run?.direction ?? null,
    run,
    stopId: entity.stopId ?? '',
  }
}

const isWebAddress = (url: string) => /^https?:\/\//i.test(url) && URL.canParse(url)

export const readAlert: EntityReader<AlertReport> = ({ alert }, _, bytes) => {
  if (!alert) return null
  const header = plainTextOf(englishOf(alert.headerText)).text.replace(/[\s-]+$/, '')
  const { text: body, links } = plainTextOf(englishOf(alert.descriptionText))
  if (!header && !body) return null
  return {
    header,
    body,
    links: [...links, { text: '', url: englishOf(alert.url) }]
      .filter(
        ({ url }, index, all) =>
          isWebAddress(url) && all.findIndex((link) => link.url === url) === index,
      )
      .map(({ text, url }) => ({ text: text || new URL(url).hostname.replace(/^www\./, ''), url })),
    effect: alert.effect ?? bindings.transit_realtime.Alert.Effect.UNKNOWN_EFFECT,
    selectors: (alert.informedEntity ?? []).map(selectorOf),
    periods: pairPeriods(rangesOf(bytes, alert.activePeriod ?? [])),
  }
}
