import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Banner } from '@/components/kit/Banner'
import { Header } from '@/components/kit/Header'
import { IconButton } from '@/components/kit/IconButton'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { StorageBanner } from '@/components/saved/StorageBanner'
import { AllLines } from '@/components/trains/AllLines'
import { Pairs } from '@/components/trains/Pairs'
import { Freshness } from '@/components/transit/Freshness'
import { useLines } from '@/hooks/trains/useLines'
import { openPairEditor } from '@/utils/trains/links'

const TrainsScreen = () => {
  const { t } = useTranslation(['trains', 'common'])
  const query = useLines()
  const trailing = (
    <>
      <View className="max-w-[36%]">
        <Freshness query={query} />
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
    <Screen
      header={
        <Header
          tab
          title={t('title')}
          trailing={trailing}
        />
      }
    >
      {query.data?.liveAvailable === false && !query.outdated && (
        <Banner
          icon="clock"
          text={t('common:liveUnavailable')}
        />
      )}
      <StorageBanner />
      <Pairs />
      <Loaded query={query}>
        {({ lines }) => (
          <AllLines
            lines={lines}
            outdated={query.outdated}
          />
        )}
      </Loaded>
    </Screen>
  )
}

export default TrainsScreen
