import { metersBetween } from '@halfpast/contract/geo'
import { HOUR_SEC } from '@halfpast/contract/time'
import { walkSeconds } from '@halfpast/contract/walk'

import { approximateMeters } from '../streets/measure'
import type { PlanQuery } from './query'
import type { Span } from './search/rules'

/** A trip that takes over an hour, and longer than walking all the way would. */
export const isCrawl = ({ origin, destination }: PlanQuery, { departSec, arriveSec }: Span) =>
  arriveSec - departSec > HOUR_SEC &&
  arriveSec - departSec > walkSeconds(approximateMeters(metersBetween(origin, destination)))
