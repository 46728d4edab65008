import type { Difference } from '@halfpast/contract/comparison'
import { getFixedT } from 'i18next'

import type { DistanceText } from '@/utils/distanceText'
import { durationText } from '@/utils/timeText'

const t = getFixedT(null, 'plan')

const LINE_LETTERS = 56

/** "3 min sooner, 1 more transfer". The walk, which the card gives anyway, is left out if it won't fit. */
export const tradeOffText = (tradeOff: Difference[], distanceText: DistanceText) => {
  const parts = tradeOff.map(({ amount, kind }) => {
    const count = Math.abs(amount)
    const size = kind === 'walking' ? distanceText(count) : durationText(count)
    return t(`tradeOff.${kind}.${amount > 0 ? 'more' : 'less'}`, { count, size })
  })
  const whole = parts.join(', ')
  const isCut = whole.length > LINE_LETTERS && tradeOff.at(-1)?.kind === 'walking'
  return isCut ? parts.slice(0, -1).join(', ') : whole
}
