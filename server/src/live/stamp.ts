import type { LiveStamp } from '@halfpast/contract/live'
import { isoFromSec } from '@halfpast/contract/time'

import type { LiveSnapshot } from './snapshot'

export const stampOf = ({
  asOfSec,
  liveAvailable,
  dataSec,
  timetableEnded,
}: LiveSnapshot): LiveStamp => ({
  asOf: isoFromSec(asOfSec),
  liveAvailable,
  dataAt: dataSec === null ? null : isoFromSec(dataSec),
  timetableEnded,
})
