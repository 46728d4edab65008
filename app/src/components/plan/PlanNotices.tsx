import type { Itinerary, PlanReply } from '@halfpast/contract/plan'
import { adelaideDate, HOUR_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/kit/Banner'
import type { LiveQuery } from '@/hooks/useLiveQuery'
import { useNow } from '@/hooks/useNow'
import { askedTimeMs, type Journey } from '@/utils/plan/journey'
import { departMs } from '@/utils/plan/options'
import { timeAndDay } from '@/utils/plan/wording'

interface Props {
  journey: Journey
  options: Itinerary[]
  query: LiveQuery<PlanReply>
}

/** What a rider must know before trusting the list. */
export const PlanNotices = ({ journey, options, query }: Props) => {
  const { t } = useTranslation(['plan', 'common'])
  const nowMs = useNow()
  const today = adelaideDate(nowMs)
  const firstMs = Math.min(...options.map(departMs))

  return (
    <>
      {query.error ? (
        <Banner
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
          icon="wifi-off"
          text={t('stale', { time: timeAndDay(query.dataUpdatedAt, today) })}
          tone="warn"
        />
      ) : (
        query.data?.liveAvailable === false && <Banner text={t('common:liveUnavailable')} />
      )}
      {firstMs - askedTimeMs(journey, nowMs) > HOUR_MS && (
        <Banner
          icon="moon"
          text={t('longWait', { time: timeAndDay(firstMs, today) })}
          tone="warn"
        />
      )}
    </>
  )
}
