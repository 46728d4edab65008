import type { LatLon } from '@halfpast/contract/geo'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Banner } from '@/components/kit/Banner'
import { IconButton } from '@/components/kit/IconButton'
import type { RiderLocation } from '@/hooks/location/useRiderLocation'
import { useSystemSettings } from '@/hooks/useSystemSettings'

interface Props {
  rider: RiderLocation
  onLocate: (position: LatLon) => void
}

export const MapControls = ({ onLocate, rider }: Props) => {
  const { t } = useTranslation('map')
  const [explaining, setExplaining] = useState(false)
  const toSettings = useSystemSettings()

  return (
    <>
      {explaining && rider.status !== 'found' && (
        <View className="mx-3">
          <Banner
            action={rider.status === 'denied' ? toSettings : undefined}
            icon="locate-off"
            text={t(`location.${rider.status}`)}
            tone="accent"
          />
        </View>
      )}
      <View className="mx-3 flex-row gap-2 self-start">
        <IconButton
          floating
          icon="locate-fixed"
          label={t('locate')}
          onPress={() => (rider.position ? onLocate(rider.position) : setExplaining(!explaining))}
        />
        <IconButton
          floating
          icon="settings"
          label={t('settings')}
          onPress={() => router.push('/settings')}
        />
      </View>
    </>
  )
}
