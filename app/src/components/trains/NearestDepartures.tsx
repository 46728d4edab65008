import type { DeparturesReply } from '@halfpast/contract/live'
import { adelaideDate, MINUTE_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'

import { DepartureList } from '@/components/stop/DepartureList'
import { CardAlerts } from '@/components/trains/CardAlerts'
import { PairNotice } from '@/components/trains/PairNotice'
import { useIsListed } from '@/hooks/useCall'
import { useNow } from '@/hooks/useNow'
import { trainsOrBuses } from '@/utils/stop/board'
import { boardClosureText } from '@/utils/trains/closureText'
import { whenText } from '@/utils/trains/whenText'

export const NearestDepartures = ({ board, rows }: { board: DeparturesReply; rows: number }) => {
  const { t } = useTranslation(['trains', 'stop'])
  const now = useNow(MINUTE_MS)
  const departures = trainsOrBuses(board)
  const coming = departures.filter(useIsListed())
  const closure = boardClosureText(board, now)
  const next = board.nextAt && t('stop:next', { when: whenText(board.nextAt, adelaideDate(now)) })

  return (
    <>
      <CardAlerts alerts={board.alerts.filter(({ active }) => active)} />
      {closure ? (
        <PairNotice
          icon="bus-front"
          text={closure}
        />
      ) : null}
      <DepartureList departures={coming.slice(0, rows)} />
      {departures.length > 0 && coming.length === 0 && (
        <PairNotice
          icon="clock"
          text={t('pair.allLeft', { mode: board.stop.mode })}
        />
      )}
      {departures.length === 0 && !closure && !board.timetableEnded && (
        <PairNotice
          icon="moon"
          text={[t('stop:empty'), next].filter(Boolean).join(' ')}
        />
      )}
    </>
  )
}
