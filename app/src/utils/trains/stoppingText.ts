import type { Mode } from '@halfpast/contract/network'
import type { Stopping } from '@halfpast/contract/stopping'
import { t } from 'i18next'

import { listText } from '@/utils/trains/listText'

export const stoppingText = (stopping: Stopping, mode: Mode) => {
  const places = t(mode === 'train' ? 'trains:stopping.stations' : 'trains:stopping.stops')
  switch (stopping.kind) {
    case 'all':
    case 'non_stop':
      return t(`trains:stopping.${stopping.kind}`, { places })
    case 'not':
      return t('trains:stopping.not', { names: listText(stopping.stations, 'or') })
    case 'only':
      return t('trains:stopping.only', { names: listText(stopping.stations) })
    case 'skips':
      return t('trains:stopping.skips', { count: stopping.count, places })
    case 'first_stop':
    case 'ends_at':
      return t(`trains:stopping.${stopping.kind}`, { station: stopping.station })
  }
}

/** "First stop" alone would promise every station after it. */
export const limitedText = (stopping: Stopping | null) =>
  stopping?.kind === 'first_stop' && !stopping.thenAll ? t('trains:stopping.limited') : null

/** Whether boarding it by mistake would carry a rider far past their station, or not as far. */
export const standsOut = ({ kind }: Stopping) => !['all', 'not', 'skips'].includes(kind)
