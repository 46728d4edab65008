import { MAX_SEARCH_LENGTH } from '@halfpast/contract/places'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Divider } from '@/components/kit/Divider'
import { EmptyState } from '@/components/kit/EmptyState'
import { Header } from '@/components/kit/Header'
import { Input } from '@/components/kit/Input'
import { ListRow } from '@/components/kit/ListRow'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { ApproximateLocation } from '@/components/map/ApproximateLocation'
import { KnownPlaces } from '@/components/place/KnownPlaces'
import { PlaceRows } from '@/components/place/PlaceRows'
import { RouteRows } from '@/components/place/RouteRows'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { usePlaceSearch } from '@/hooks/place/usePlaceSearch'
import { pickOnMap } from '@/navigation/placePicker'
import type { PlaceQuestion } from '@/stores/placePicker'

export const PlaceSearch = ({ end, onPick, withServices }: PlaceQuestion) => {
  const { t } = useTranslation('plan')
  const location = useRiderLocation()
  const [typed, setTyped] = useState('')
  const search = usePlaceSearch(typed.trim(), location.position)

  const header = (
    <>
      <Header title={t(`picker.${withServices ? 'title' : end}`)} />
      <Input
        autoCorrect={false}
        autoFocus
        className="px-4 pb-1"
        clearButtonMode="while-editing"
        enterKeyHint="search"
        label={t('picker.search')}
        labelHidden
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setTyped}
        placeholder={t(withServices ? 'picker.anything' : 'picker.placeholder')}
        value={typed}
      />
    </>
  )

  return (
    <Screen header={header}>
      <View className="px-1">
        {typed.trim() === '' ? (
          <>
            <ApproximateLocation />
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
              onPress={pickOnMap}
              title={t('picker.onMap')}
              tone="accent"
            />
            <Divider />
            <KnownPlaces
              onPick={onPick}
              withDepartures={withServices}
            />
          </>
        ) : (
          <Loaded query={search}>
            {({ places, routes, text }) =>
              places.length > 0 || (withServices && routes.length > 0) ? (
                <>
                  {withServices && <RouteRows routes={routes} />}
                  <PlaceRows
                    onPick={onPick}
                    places={places}
                    withDepartures={withServices}
                  />
                </>
              ) : (
                <EmptyState
                  action={{ label: t('picker.onMap'), onPress: pickOnMap }}
                  body={t(withServices ? 'picker.noMatchHintAnything' : 'picker.noMatchHint')}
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
