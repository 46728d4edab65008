import { useLocalSearchParams } from 'expo-router'
import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/kit/Header'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { Skeleton } from '@/components/kit/Skeleton'
import { Advert } from '@/components/shell/Advert'
import { Board } from '@/components/stop/Board'
import { BoardActions } from '@/components/stop/BoardActions'
import { BoardChips } from '@/components/stop/BoardChips'
import { Freshness } from '@/components/transit/Freshness'
import { LiveScope } from '@/components/transit/LiveScope'
import { useChosenBoard } from '@/hooks/stop/useChosenBoard'
import type { BoardChoice } from '@/utils/stop/board'

const BoardScreen = () => {
  const { t } = useTranslation('stop')
  const { id } = useLocalSearchParams<{ id: string }>()
  const [tapped, setTapped] = useState<BoardChoice>({})
  const choice = useDeferredValue(tapped)
  const { query, stop } = useChosenBoard(id, choice)

  const header = (
    <>
      <Header
        stamp={<Freshness />}
        subtitle={stop?.code ? t('code', { code: stop.code }) : (stop?.suburb ?? undefined)}
        title={stop?.name ?? t('title')}
      />
      {stop && (
        <BoardChips
          choice={tapped}
          onChange={setTapped}
          routes={stop.routes}
        />
      )}
    </>
  )

  return (
    <LiveScope query={query}>
      <Screen
        advert={<Advert placement="stop" />}
        footer={
          stop && (
            <BoardActions
              route={choice.route}
              stop={stop}
            />
          )
        }
        header={header}
        scrollKey={`${choice.route?.id} ${choice.atMs}`}
      >
        <Loaded
          query={query}
          skeleton={<Skeleton rows={8} />}
        >
          {(board) => (
            <Board
              board={board}
              choice={choice}
              onChange={setTapped}
            />
          )}
        </Loaded>
      </Screen>
    </LiveScope>
  )
}

export default BoardScreen
