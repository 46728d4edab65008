import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Text } from '@/components/kit/Text'
import { PlaceRows } from '@/components/place/PlaceRows'
import { POPULAR_PLACES } from '@/constants/popularPlaces'
import { forgetPlaces, useRecentPlaces } from '@/stores/recentPlaces'
import type { OnPlace } from '@/utils/plan/places'

const GroupTitle = ({ children, title }: { title: string; children?: ReactNode }) => (
  <View className="min-h-11 flex-row items-center justify-between">
    <Text
      role="heading"
      size="detail"
      tone="faint"
      weight="semibold"
    >
      {title}
    </Text>
    {children}
  </View>
)

/** Places that need no typing: the rider's recent ones, then popular ones. */
export const KnownPlaces = ({
  onPick,
  withDepartures,
}: {
  onPick: OnPlace
  withDepartures?: boolean
}) => {
  const { t } = useTranslation('plan')
  const recent = useRecentPlaces(({ places }) => places)
  const popular = POPULAR_PLACES.filter(({ name }) => !recent.some((place) => place.name === name))

  return (
    <View>
      {recent.length > 0 && (
        <GroupTitle title={t('picker.recent')}>
          <Button
            aria-label={t('picker.clearRecent')}
            label={t('picker.clear')}
            onPress={forgetPlaces}
            variant="plain"
          />
        </GroupTitle>
      )}
      <PlaceRows
        onPick={onPick}
        places={recent}
        withDepartures={withDepartures}
      />
      <GroupTitle title={t('picker.popular')} />
      <PlaceRows
        onPick={onPick}
        places={popular}
      />
    </View>
  )
}
