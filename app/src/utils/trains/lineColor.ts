import { LINES } from '@halfpast/contract/lines'

const NEUTRAL = '#777777'

/** The colour of the first of some lines. */
export const lineColorOf = (lineIds: string[]) =>
  LINES.find(({ id }) => lineIds.includes(id))?.color ?? NEUTRAL
