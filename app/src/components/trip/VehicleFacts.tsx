import type { TripReply } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Tag } from '@/components/kit/Tag'

/** Only what the vehicle itself reports: the timetable calls every trip accessible. */
export const VehicleFacts = ({ vehicle }: Pick<TripReply, 'vehicle'>) => {
  const { t } = useTranslation('trip')
  if (!vehicle || !(vehicle.occupancy || vehicle.wheelchair || vehicle.airConditioned)) return null

  return (
    <View className="flex-row flex-wrap gap-2">
      {vehicle.occupancy && (
        <Tag
          label={t(`vehicle.${vehicle.occupancy}`)}
          tone="faint"
        />
      )}
      {vehicle.wheelchair && (
        <Tag
          label={t('vehicle.wheelchair')}
          tone="faint"
        />
      )}
      {vehicle.airConditioned && (
        <Tag
          label={t('vehicle.airConditioned')}
          tone="faint"
        />
      )}
    </View>
  )
}
