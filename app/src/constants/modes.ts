import type { Mode } from '@halfpast/contract/network'

export const MODE_ICONS = {
  bus: 'bus-front',
  ferry: 'ship',
  train: 'train-front',
  tram: 'tram-front',
} as const satisfies Record<Mode, string>
