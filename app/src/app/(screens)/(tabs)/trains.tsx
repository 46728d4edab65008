import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Header } from '@/components/kit/Header'
import { IconButton } from '@/components/kit/IconButton'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { ApproximateLocation } from '@/components/map/ApproximateLocation'
import { StorageBanner } from '@/components/saved/StorageBanner'
import { AllLines } from '@/components/trains/AllLines'
import { Pairs } from '@/components/trains/Pairs'
import { Freshness } from '@/components/transit/Freshness'
import { LiveBanner } from '@/components/transit/LiveBanner'
import { LiveScope } from '@/components/transit/LiveScope'
import { useLines } from '@/hooks/trains/useLines'
import { openPairEditor } from '@/navigation/trains'

const TrainsScreen = () => {
  const { t } = useTranslation(['trains', 'common'])
  const query = useLines()
  const trailing = (
    <>
      <View className="max-w-[36%]">
        <Freshness />
      </View>
      <IconButton
        className="-mr-2"
        icon="plus"
        label={t('pair.add')}
        onPress={() => openPairEditor()}
        tone="accent"
      />
    </>
  )

  return (
    <LiveScope query={query}>
      <Screen
        header={
          <Header
            tab
            title={t('title')}
            trailing={trailing}
          />
        }
      >
        <LiveBanner />
        <StorageBanner />
        <Pairs />
        <ApproximateLocation />
        <Loaded query={query}>{({ lines }) => <AllLines lines={lines} />}</Loaded>
      </Screen>
    </LiveScope>
  )
}

export default TrainsScreen
