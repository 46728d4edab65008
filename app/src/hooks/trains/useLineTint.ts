import { LINES } from '@halfpast/contract/lines'

import { useRouteTones } from '@/hooks/useRouteTones'

const NEUTRAL = '#777777'

/** A card's ground, in the colour of the first of some lines. */
export const useLineTint = (lineIds: string[]) => ({
  backgroundColor: useRouteTones(LINES.find(({ id }) => lineIds.includes(id))?.color ?? NEUTRAL)
    .tint,
})
