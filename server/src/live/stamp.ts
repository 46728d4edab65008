import type { LiveStamp } from '@halfpast/contract/live'
import { isoFromSec } from '@halfpast/contract/time'

import type { LiveSnapshot } from './snapshot'

export const stampOf = ({ asOfSec, liveAvailable }: LiveSnapshot): LiveStamp => ({
  asOf: isoFromSec(asOfSec),
  liveAvailable,
})
