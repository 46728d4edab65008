import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Banner } from '@/components/kit/Banner'
import { IconButton } from '@/components/kit/IconButton'
import type { RiderLocation } from '@/hooks/location/useRiderLocation'
import { useSystemSettings } from '@/hooks/useSystemSettings'

interface Props {
  status: RiderLocation['status']
  /** Absent while the map has nowhere to show the rider. */
  onLocate?: () => void
}

export const MapControls = ({ onLocate, status }: Props) => {
  const { t } = useTranslation('map')
  const [toggledFor, setToggledFor] = useState<Props['status'] | null>(null)
  const toSettings = useSystemSettings()
  const problem = status === 'found' || (status === 'outside' && onLocate) ? null : status
  // A rough position looks like a right one, so it is explained unasked, until the button is pressed.
  const isRough = status === 'approximate'
  const explaining = (toggledFor === status) !== isRough

  const locate = () => {
    onLocate?.()
    setToggledFor(toggledFor === status ? null : status)
  }

  return (
    <>
      {explaining && problem && (
        <View className="mx-3">
          <Banner
            action={status === 'denied' || isRough ? toSettings : undefined}
            icon="locate-off"
            text={isRough ? t('location.approximateOnMap') : t(`location.${problem}`)}
            tone="accent"
          />
        </View>
      )}
      <View className="mx-3 flex-row gap-2 self-start">
        <IconButton
          floating
          icon="locate-fixed"
          label={t('locate')}
          onPress={locate}
        />
        <IconButton
          floating
          icon="settings"
          label={t('settings')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
    </>
  )
}
