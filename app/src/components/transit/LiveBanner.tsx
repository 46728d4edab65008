import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/kit/Banner'
import { useFreshness } from '@/hooks/useFreshness'

/** Says that live data is unavailable, or that the timetable has run out. */
export const LiveBanner = () => {
  const { t } = useTranslation()
  const notice = useFreshness()?.notice
  if (!notice) return null

  const hasEnded = notice === 'timetableEnded'
  return (
    <Banner
      icon={hasEnded ? 'calendar-x' : 'clock'}
      text={t(notice)}
      tone={hasEnded ? 'warn' : 'faint'}
    />
  )
}
