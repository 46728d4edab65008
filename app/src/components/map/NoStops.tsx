import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { failureTitle } from '@/api/failures'
import { Banner } from '@/components/kit/Banner'
import { Skeleton } from '@/components/kit/Skeleton'

interface Props {
  isEmpty: boolean
  error: Error | null
  onRetry: () => unknown
}

/** Stands in for the nearby stops while they load, or when there are none to show. */
export const NoStops = ({ error, isEmpty, onRetry }: Props) => {
  const { t } = useTranslation(['map', 'common'])
  const retry = { label: t('common:retry'), onPress: () => void onRetry() }

  return (
    <View className="border-line bg-raised rounded-2xl border p-2 shadow-md">
      {isEmpty && (
        <Banner
          icon="map-pin-off"
          text={t('noStops')}
        />
      )}
      {!isEmpty && error && (
        <Banner
          action={retry}
          icon="wifi-off"
          text={failureTitle(error)}
        />
      )}
      {!isEmpty && !error && (
        <Skeleton
          height={64}
          rows={3}
        />
      )}
    </View>
  )
}
