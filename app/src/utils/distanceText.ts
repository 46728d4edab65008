import { shownMeters } from '@halfpast/contract/walk'
import { t } from 'i18next'
import { z } from 'zod'

export const unitsSchema = z.enum(['metric', 'imperial'])
export type Units = z.infer<typeof unitsSchema>

const METERS_PER_FOOT = 0.3048
const METERS_PER_MILE = 1609.344

const toTens = (value: number) => (value < 10 ? Math.round(value) : Math.round(value / 10) * 10)
const toTenths = (value: number) => Math.round(value * 10) / 10

const measure = (meters: number, units: Units) => {
  if (units === 'metric') {
    return meters < 2000
      ? ({ count: toTens(meters), unit: 'm' } as const)
      : ({ count: toTenths(meters / 1000), unit: 'km' } as const)
  }
  const feet = meters / METERS_PER_FOOT
  return feet < 1000
    ? ({ count: toTens(feet), unit: 'ft' } as const)
    : ({ count: toTenths(meters / METERS_PER_MILE), unit: 'mi' } as const)
}

export const distanceText = (meters: number, units: Units, form: 'short' | 'spoken' = 'short') => {
  const { count, unit } = measure(meters, units)
  return t(`distance.${form}.${unit}`, { count })
}

/** A journey's walk in metres, rounded as it is written in each of the units. */
export const SHOWN_WALK: Record<Units, (meters: number) => number> = {
  imperial: (meters) => toTens(shownMeters(meters) / METERS_PER_FOOT) * METERS_PER_FOOT,
  metric: shownMeters,
}

/** Words a distance in the rider's units. */
export type DistanceText = (meters: number) => string
