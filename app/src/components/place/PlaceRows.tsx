import type { FoundPlace, PlaceKind } from '@halfpast/contract/places'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/kit/Chip'
import type { IconName } from '@/components/kit/Icon'
import { ListRow } from '@/components/kit/ListRow'
import { MODE_ICONS } from '@/constants/modes'
import { openStop } from '@/navigation/transit'
import { rememberPlace } from '@/stores/recentPlaces'
import { barePlace, type OnPlace } from '@/utils/plan/places'

const KIND_ICONS = {
  address: 'house',
  landmark: 'map-pin',
  point: 'map-pinned',
  station: MODE_ICONS.train,
  stop: MODE_ICONS.bus,
  street: 'signpost',
  suburb: 'map',
  tram_stop: MODE_ICONS.tram,
  venue: 'store',
} satisfies Record<PlaceKind, IconName>

/** Leaving the picker is the router's longest step, so it gets a task to itself. */
const choose = (place: FoundPlace, leave: () => void) => {
  rememberPlace(place)
  setTimeout(leave)
}

interface Props {
  places: FoundPlace[]
  onPick: OnPlace
  /** A stop or station also offers its departures. */
  withDepartures?: boolean
}

export const PlaceRows = ({ onPick, places, withDepartures }: Props) => {
  const { t } = useTranslation('plan')
  return places.map((place) => {
    const { detail, kind, lat, lon, name, stopId } = place
    return (
      <View
        key={`${name} ${lat} ${lon} ${stopId}`}
        className="flex-row items-center gap-2"
      >
        <View className="flex-1">
          <ListRow
            detail={detail}
            icon={KIND_ICONS[kind]}
            onPress={() => choose(place, () => onPick(barePlace(place)))}
            title={name}
            trailing={false}
          />
        </View>
        {withDepartures && stopId ? (
          <Chip
            aria-label={t('picker.departuresFrom', { name })}
            label={t('picker.departures')}
            onPress={() => choose(place, () => openStop(stopId))}
          />
        ) : null}
      </View>
    )
  })
}
