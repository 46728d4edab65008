import type { ListedStation, StationsReply } from '@halfpast/contract/trains'
import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDebounce } from 'use-debounce'

import { Input } from '@/components/kit/Input'
import { Segmented } from '@/components/kit/Segmented'
import { TouchShield } from '@/components/kit/TouchShield'
import { StationList } from '@/components/trains/StationList'
import { useNearestStation } from '@/hooks/trains/useNearestStation'
import type { StationPair } from '@/stores/stationPairs'
import { linesAt, searchStations, sharedLineIds } from '@/utils/trains/stationSearch'

interface Props {
  list: StationsReply
  initial?: StationPair
  onChosen: (pair: StationPair) => void
}

const ENDS = ['from', 'to'] as const
/** The list changes under the finger, so the second of two quick taps must choose nothing. */
const DOUBLE_TAP_MS = 500

/** Asks for one end and then the other, and is done as soon as it has both. */
export const PairEditor = ({ initial, list, onChosen }: Props) => {
  const { t } = useTranslation('trains')
  const [draft, setDraft] = useState<Partial<StationPair>>(initial ?? {})
  const [end, setEnd] = useState<keyof StationPair>('from')
  const [settledEnd] = useDebounce(end, DOUBLE_TAP_MS)
  const [text, setText] = useState('')
  const nearestId = useNearestStation()?.station.id
  const otherEnd = end === 'from' ? 'to' : 'from'
  const other = draft[otherEnd]

  const likely = (station: ListedStation) =>
    other ? sharedLineIds(station, other).length > 0 : station.id === nearestId
  const found = searchStations(list, text, likely).filter(({ station }) => station.id !== other?.id)

  const detailOf = ({ alias, station }: (typeof found)[number]) => {
    const lineNames = linesAt(list, station).map(({ name }) => name)
    const hint = other
      ? !likely(station) && t('picker.change')
      : likely(station) && t('picker.nearest')
    return [alias && t('picker.alias', { alias }), hint, lineNames.join(', ')]
      .filter(Boolean)
      .join(' · ')
  }

  // A key or a tap is answered first, and the new list follows in slices.
  const shown = useDeferredValue({
    key: `${end} ${text}`,
    rows: found.map((each) => ({ detail: detailOf(each), station: each.station })),
  })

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
          onSubmitEditing={() => text.trim() && found[0] && choose(found[0].station)}
          placeholder={t('picker.search')}
          submitBehavior="submit"
          value={text}
        />
      </View>
      <View className="flex-1">
        <StationList
          key={shown.key}
          onChoose={choose}
          rows={shown.rows}
        />
        {settledEnd !== end && <TouchShield />}
      </View>
    </>
  )
}
