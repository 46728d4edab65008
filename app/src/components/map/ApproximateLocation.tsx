import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/kit/Banner'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useSystemSettings } from '@/hooks/useSystemSettings'

/** For a screen that uses the rider's position. It shows only while that is too rough to use. */
export const ApproximateLocation = () => {
  const { t } = useTranslation('map')
  const { status } = useRiderLocation()
  const toSettings = useSystemSettings()
  if (status !== 'approximate') return null

  return (
    <Banner
      action={toSettings}
      icon="locate-off"
      text={t('location.approximate')}
      tone="accent"
    />
  )
}
