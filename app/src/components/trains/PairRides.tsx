import type { Station } from '@halfpast/contract/trains'
import { useTranslation } from 'react-i18next'

import { CardAction } from '@/components/trains/CardAction'
import { CardAlerts } from '@/components/trains/CardAlerts'
import { OtherTrains, type PairListProps } from '@/components/trains/OtherTrains'
import { PairNotice } from '@/components/trains/PairNotice'
import { Substitutes } from '@/components/trains/Substitutes'
import { useIsListed } from '@/hooks/useCall'
import { openPlan } from '@/navigation/plan'
import { pairCall } from '@/utils/calls/call'

const placeOf = ({ id, lat, lon, name }: Station) => ({ lat, lon, name, stopId: id })

/** All that follows a pair's next train. */
export const PairRides = (props: PairListProps) => {
  const { t } = useTranslation('trains')
  const isListed = useIsListed()
  const { mode, reply } = props
  const { changeAt, from, lines, substitute, timetableEnded, to, trains } = reply
  const stranded = substitute !== null || trains.every(({ status }) => status === 'cancelled')
  // An alert about works is active for all their weeks, and is listed under "Coming works".
  const alerts = reply.alerts.filter(
    ({ active, id, kind }) => (active && kind !== 'closure') || reply.warningIds.includes(id),
  )

  return (
    <>
      <CardAlerts alerts={alerts} />
      {lines.length > 0 && trains.length === 0 && !substitute && !timetableEnded && (
        <PairNotice
          icon="moon"
          text={t('pair.none', { mode })}
        />
      )}
      {trains.length > 0 && !trains.map(pairCall).some(isListed) && (
        <PairNotice
          icon="clock"
          text={t('pair.allLeft', { mode })}
        />
      )}
      <OtherTrains {...props} />
      {substitute && (
        <Substitutes
          mode={mode}
          reply={reply}
          substitute={substitute}
        />
      )}
      {changeAt ? (
        <PairNotice
          icon="shuffle"
          text={t('pair.changeAt', { station: changeAt })}
        />
      ) : null}
      {stranded && (
        <CardAction
          icon="route"
          label={t('pair.plan')}
          onPress={() =>
            openPlan({ destination: placeOf(to), modeFilter: 'both', origin: placeOf(from) })
          }
        />
      )}
    </>
  )
}
