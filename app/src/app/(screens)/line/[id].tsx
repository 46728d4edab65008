import { LINES } from '@halfpast/contract/lines'
import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Header } from '@/components/kit/Header'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { Skeleton } from '@/components/kit/Skeleton'
import { LineView } from '@/components/line/LineView'
import { Freshness } from '@/components/transit/Freshness'
import { LiveScope } from '@/components/transit/LiveScope'
import { useDiagram } from '@/hooks/trains/useDiagram'

const LineScreen = () => {
  const { t } = useTranslation('trains')
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useDiagram(id)
  const name = (query.data?.line ?? LINES.find((line) => line.id === id))?.name

  return (
    <LiveScope query={query}>
      <Screen
        header={
          <Header
            title={name ? t('lineName', { name }) : t('line')}
            trailing={<Freshness />}
          />
        }
        scroll={false}
      >
        <View className="flex-1 px-4">
          <Loaded
            query={query}
            skeleton={<Skeleton rows={8} />}
          >
            {(diagram) => <LineView diagram={diagram} />}
          </Loaded>
        </View>
      </Screen>
    </LiveScope>
  )
}

export default LineScreen
