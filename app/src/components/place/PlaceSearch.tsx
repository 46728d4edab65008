import { MAX_SEARCH_LENGTH } from '@halfpast/contract/places'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Divider } from '@/components/kit/Divider'
import { EmptyState } from '@/components/kit/EmptyState'
import { Header } from '@/components/kit/Header'
import { Input } from '@/components/kit/Input'
import { ListRow } from '@/components/kit/ListRow'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { KnownPlaces } from '@/components/place/KnownPlaces'
import { PlaceRows } from '@/components/place/PlaceRows'
import type { RiderLocation } from '@/hooks/location/useRiderLocation'
import { usePlaceSearch } from '@/hooks/place/usePlaceSearch'
import type { PlaceQuestion } from '@/stores/placePicker'

interface Props extends PlaceQuestion {
  location: RiderLocation
  typed: string
  onType: (text: string) => void
  onUseMap: () => void
}

export const PlaceSearch = ({ end, location, onPick, onType, onUseMap, typed }: Props) => {
  const { t } = useTranslation('plan')
  const search = usePlaceSearch(typed.trim(), location.position)

  const header = (
    <>
      <Header title={t(`picker.${end}`)} />
      <Input
        autoCorrect={false}
        autoFocus
        className="px-4 pb-1"
        clearButtonMode="while-editing"
        enterKeyHint="search"
        label={t('picker.search')}
        labelHidden
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={onType}
        placeholder={t('picker.placeholder')}
        value={typed}
      />
    </>
  )

  return (
    <Screen header={header}>
      <View className="px-1">
        {typed.trim() === '' ? (
          <>
            {(location.status === 'found' || location.status === 'finding') && (
              <ListRow
                icon="locate-fixed"
                onPress={() => onPick(null)}
                title={t('currentLocation')}
                tone="accent"
                trailing={false}
              />
            )}
            <ListRow
              icon="map-pinned"
              onPress={onUseMap}
              title={t('picker.onMap')}
              tone="accent"
            />
            <Divider />
            <KnownPlaces onPick={onPick} />
          </>
        ) : (
          <Loaded query={search}>
            {({ places, text }) =>
              places.length > 0 ? (
                <PlaceRows
                  onPick={onPick}
                  places={places}
                />
              ) : (
                <EmptyState
                  action={{ label: t('picker.onMap'), onPress: onUseMap }}
                  body={t('picker.noMatchHint')}
                  icon="search-x"
                  title={t('picker.noMatch', { text })}
                />
              )
            }
          </Loaded>
        )}
      </View>
    </Screen>
  )
}
