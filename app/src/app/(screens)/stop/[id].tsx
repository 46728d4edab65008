import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Header } from '@/components/kit/Header'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { Text } from '@/components/kit/Text'
import { Advert } from '@/components/shell/Advert'
import { Board } from '@/components/stop/Board'
import { BoardActions } from '@/components/stop/BoardActions'
import { Freshness } from '@/components/transit/Freshness'
import { LiveScope } from '@/components/transit/LiveScope'
import { useBoard } from '@/hooks/stop/useBoard'

const BoardScreen = () => {
  const { t } = useTranslation('stop')
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useBoard(id)
  const stop = query.data?.stop
  const facts = [stop?.code && t('code', { code: stop.code }), stop?.suburb].filter(Boolean)

  return (
    <LiveScope query={query}>
      <Screen
        advert={<Advert placement="stop" />}
        footer={stop && <BoardActions stopId={id} />}
        header={<Header title={stop?.name ?? t('title')} />}
      >
        <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            size="detail"
            tone="faint"
          >
            {facts.join(' · ')}
          </Text>
          <Freshness />
        </View>
        <Loaded query={query}>{(board) => <Board board={board} />}</Loaded>
      </Screen>
    </LiveScope>
  )
}

export default BoardScreen
