import type { ListedStation } from '@halfpast/contract/trains'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/kit/EmptyState'
import { ListRow } from '@/components/kit/ListRow'
import { LongList } from '@/components/kit/LongList'
import { MODE_ICONS } from '@/constants/modes'

interface Props {
  rows: { station: ListedStation; detail: string }[]
  onChoose: (station: ListedStation) => void
}

export const StationList = ({ onChoose, rows }: Props) => {
  const { t } = useTranslation('trains')
  return (
    <LongList
      data={rows}
      estimatedItemSize={58}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ station }) => station.id}
      ListEmptyComponent={
        <EmptyState
          body={t('picker.noMatchHint')}
          icon="search"
          title={t('picker.noMatch')}
        />
      }
      recycleItems
      renderItem={({ item }) => (
        <ListRow
          detail={item.detail}
          icon={MODE_ICONS[item.station.mode]}
          onPress={() => onChoose(item.station)}
          title={item.station.name}
        />
      )}
    />
  )
}
