import type { ListedStation, StationsReply } from '@halfpast/contract/trains'
import { LegendList } from '@legendapp/list/react-native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/kit/EmptyState'
import { Input } from '@/components/kit/Input'
import { ListRow } from '@/components/kit/ListRow'
import { Segmented } from '@/components/kit/Segmented'
import { MODE_ICONS } from '@/constants/modes'
import { useNearestStation } from '@/hooks/trains/useNearestStation'
import type { StationPair } from '@/stores/stationPairs'
import { linesAt, searchStations, sharedLineIds } from '@/utils/trains/stationSearch'

interface Props {
  list: StationsReply
  initial?: StationPair
  onChosen: (pair: StationPair) => void
}

const ENDS = ['from', 'to'] as const

/** Asks for one end and then the other, and is done as soon as it has both. */
export const PairEditor = ({ initial, list, onChosen }: Props) => {
  const { t } = useTranslation('trains')
  const [draft, setDraft] = useState<Partial<StationPair>>(initial ?? {})
  const [end, setEnd] = useState<keyof StationPair>('from')
  const [text, setText] = useState('')
  const nearestId = useNearestStation()?.station.id
  const otherEnd = end === 'from' ? 'to' : 'from'
  const other = draft[otherEnd]

  const likely = (station: ListedStation) =>
    other ? sharedLineIds(station, other).length > 0 : station.id === nearestId
  const stations = searchStations(list, text, likely).filter(({ id }) => id !== other?.id)

  const detailOf = (station: ListedStation) => {
    const lineNames = linesAt(list, station)
      .map(({ name }) => name)
      .join(', ')
    if (other) return likely(station) ? lineNames : `${t('picker.change')} · ${lineNames}`
    return likely(station) ? `${t('picker.nearest')} · ${lineNames}` : lineNames
  }

  const choose = (station: ListedStation) => {
    const { from, to } = end === 'from' ? { ...draft, from: station } : { ...draft, to: station }
    if (from && to) return onChosen({ from, to })
    setDraft({ from, to })
    setEnd(otherEnd)
    setText('')
  }

  return (
    <>
      <View className="gap-3 pb-2">
        <Segmented
          label={t('picker.title')}
          onChange={setEnd}
          options={ENDS.map((value) => ({
            detail: draft[value]?.name ?? t('picker.choose'),
            label: t(`picker.${value}`),
            value,
          }))}
          value={end}
        />
        <Input
          autoCorrect={false}
          label={t('picker.search')}
          labelHidden
          onChangeText={setText}
          onSubmitEditing={() => text.trim() && stations[0] && choose(stations[0])}
          placeholder={t('picker.search')}
          submitBehavior="submit"
          value={text}
        />
      </View>
      <LegendList
        key={`${end} ${text}`}
        data={stations}
        estimatedItemSize={58}
        extraData={nearestId}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ id }) => id}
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
            detail={detailOf(item)}
            icon={MODE_ICONS[item.mode]}
            onPress={() => choose(item)}
            title={item.name}
          />
        )}
        style={{ flex: 1 }}
      />
    </>
  )
}
