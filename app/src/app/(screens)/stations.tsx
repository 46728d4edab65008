import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Header } from '@/components/kit/Header'
import { IconButton } from '@/components/kit/IconButton'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { PairEditor } from '@/components/trains/PairEditor'
import { useStations } from '@/hooks/trains/useStations'
import {
  keepPair,
  pairKey,
  removePair,
  useStationPairs,
  type StationPair,
} from '@/stores/stationPairs'

const StationsScreen = () => {
  const { t } = useTranslation('trains')
  const { pair: key } = useLocalSearchParams<{ pair?: string }>()
  const edited = useStationPairs(({ pairs }) => pairs.find((pair) => pairKey(pair) === key))
  const query = useStations()

  const keep = (pair: StationPair) => {
    keepPair(pair, key)
    router.dismissTo('/trains')
  }
  const remove = (pair: StationPair) => {
    removePair(pairKey(pair))
    router.dismissTo('/trains')
  }
  const removeButton = edited && (
    <IconButton
      className="-mr-2"
      icon="trash-2"
      label={t('picker.remove')}
      onPress={() => remove(edited)}
      tone="bad"
    />
  )

  return (
    <Screen
      header={
        <Header
          title={t('picker.title')}
          trailing={removeButton}
        />
      }
      scroll={false}
    >
      <View className="flex-1 px-4">
        <Loaded query={query}>
          {(list) => (
            <PairEditor
              initial={edited}
              list={list}
              onChosen={keep}
            />
          )}
        </Loaded>
      </View>
    </Screen>
  )
}

export default StationsScreen
