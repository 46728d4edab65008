import type { FoundPlace, PlaceKind } from '@halfpast/contract/places'

import type { IconName } from '@/components/kit/Icon'
import { ListRow } from '@/components/kit/ListRow'
import { MODE_ICONS } from '@/constants/modes'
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

export const PlaceRows = ({ onPick, places }: { places: FoundPlace[]; onPick: OnPlace }) =>
  places.map((place) => (
    <ListRow
      key={`${place.name} ${place.lat} ${place.lon}`}
      detail={place.detail}
      icon={KIND_ICONS[place.kind]}
      onPress={() => {
        onPick(barePlace(place))
        rememberPlace(place)
      }}
      title={place.name}
      trailing={false}
    />
  ))
