import { adelaideDate, HOUR_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'

import { ApiRefusal } from '@/api/failures'
import { Banner } from '@/components/kit/Banner'
import { PlanNotes } from '@/components/plan/PlanNotes'
import { LiveBanner } from '@/components/transit/LiveBanner'
import type { Plan } from '@/hooks/plan/usePlan'
import { useFreshness } from '@/hooks/useFreshness'
import { useNow } from '@/hooks/useNow'
import { sharedWarnings } from '@/utils/plan/card'
import { askedTimeMs, type Journey } from '@/utils/plan/journey'
import { shownNotes } from '@/utils/plan/notes'
import { departMs } from '@/utils/plan/options'
import { timeAndDay } from '@/utils/plan/wording'

interface Props {
  journey: Journey
  plan: Plan
}

/** What a rider must know before trusting the list. */
export const PlanNotices = ({ journey, plan: { options, query } }: Props) => {
  const { t } = useTranslation(['plan', 'common'])
  const nowMs = useNow()
  const today = adelaideDate(nowMs)
  const freshness = useFreshness()
  const why = query.error instanceof ApiRefusal ? query.error.message : `${t('common:offline')}.`
  const firstMs = Math.min(...options.map(departMs))
  const isLongWait = firstMs - askedTimeMs(journey, nowMs) > HOUR_MS
  const hasNote = query.data && shownNotes(query.data, journey, nowMs).length > 0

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
      {sharedWarnings(options).map((header) => (
        <Banner
          key={header}
          icon="triangle-alert"
          text={header}
          tone="warn"
        />
      ))}
      {query.data && (
        <PlanNotes
          journey={journey}
          reply={query.data}
        />
      )}
      {isLongWait && !hasNote && (
        <Banner
          icon="moon"
          text={t('longWait', { time: timeAndDay(firstMs, today) })}
          tone="warn"
        />
      )}
    </>
  )
}
