import type { Itinerary } from '@halfpast/contract/plan'
import { adelaideDate, HOUR_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'

import { ApiRefusal } from '@/api/failures'
import { Banner } from '@/components/kit/Banner'
import { LiveBanner } from '@/components/transit/LiveBanner'
import type { LivePlan } from '@/hooks/plan/useLivePlan'
import { useFreshness } from '@/hooks/useFreshness'
import { useNow } from '@/hooks/useNow'
import { askedTimeMs, type Journey } from '@/utils/plan/journey'
import { departMs } from '@/utils/plan/options'
import { timeAndDay } from '@/utils/plan/wording'

interface Props {
  journey: Journey
  options: Itinerary[]
  query: LivePlan
}

/** What a rider must know before trusting the list. */
export const PlanNotices = ({ journey, options, query }: Props) => {
  const { t } = useTranslation(['plan', 'common'])
  const nowMs = useNow()
  const today = adelaideDate(nowMs)
  const freshness = useFreshness()
  const why = query.error instanceof ApiRefusal ? query.error.message : `${t('common:offline')}.`
  const firstMs = Math.min(...options.map(departMs))

  return (
    <>
      {query.error && query.outdated && freshness ? (
        <Banner
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
          icon="wifi-off"
          text={t('stale', { time: timeAndDay(freshness.atMs, today), why })}
          tone="warn"
        />
      ) : (
        <LiveBanner />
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
