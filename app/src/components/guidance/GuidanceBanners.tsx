import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/kit/Banner'
import { ApproximateLocation } from '@/components/map/ApproximateLocation'
import { LiveBanner } from '@/components/transit/LiveBanner'
import type { Guidance } from '@/hooks/guidance/useGuidance'
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission'
import { isSharpEnough } from '@/utils/guidance/advance'

interface Props {
  guidance: Guidance
  onNewPlan: () => void
}

export const GuidanceBanners = ({ guidance, onNewPlan }: Props) => {
  const { t } = useTranslation(['guidance', 'common'])
  const { ask, openSettings, permission } = useNotificationPermission()
  const { fix, hasRideAhead, lost, progress, rerouteFailed, stage, trouble } = guidance
  if (stage === 'arrived' || stage === 'far') return null

  return (
    <>
      {trouble ? (
        <Banner
          action={{ label: t('newPlan'), onPress: onNewPlan }}
          icon="triangle-alert"
          text={trouble}
          tone="bad"
        />
      ) : null}
      {!(fix && isSharpEnough(fix, progress)) && (
        <Banner
          icon="locate"
          text={t(fix ? 'vague' : 'finding')}
        />
      )}
      <ApproximateLocation />
      {lost && (
        <Banner
          icon="route-off"
          text={t(rerouteFailed ? 'rerouteFailed' : 'rerouting')}
          tone="warn"
        />
      )}
      <LiveBanner />
      {hasRideAhead && !trouble && permission === 'undetermined' && (
        <Banner
          action={{ label: t('notice.allow'), onPress: () => void ask() }}
          icon="bell"
          text={t('notice.offer')}
        />
      )}
      {stage !== 'walking' && !trouble && permission === 'denied' && (
        <Banner
          action={{ label: t('common:openSettings'), onPress: () => void openSettings() }}
          icon="bell-off"
          text={t('notice.denied')}
        />
      )}
    </>
  )
}
