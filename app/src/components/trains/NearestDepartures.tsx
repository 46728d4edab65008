import type { DeparturesReply } from '@halfpast/contract/live'
import type { LineBadge } from '@halfpast/contract/trains'
import { useTranslation } from 'react-i18next'

import { DepartureList } from '@/components/stop/DepartureList'
import { PairNotice } from '@/components/trains/PairNotice'
import { useIsListed } from '@/hooks/useCall'

interface Props {
  board: DeparturesReply
  mode: LineBadge['mode']
  rows: number
}

export const NearestDepartures = ({ board: { departures, timetableEnded }, mode, rows }: Props) => {
  const { t } = useTranslation(['trains', 'stop'])
  const coming = departures.filter(useIsListed())

  if (coming.length > 0) return <DepartureList departures={coming.slice(0, rows)} />
  if (departures.length > 0)
    return (
      <PairNotice
        icon="clock"
        text={t('pair.allLeft', { mode })}
      />
    )
  return timetableEnded ? null : (
    <PairNotice
      icon="moon"
      text={t('stop:empty')}
    />
  )
}
