import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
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
  const [choice, setChoice] = useState<BoardChoice>({})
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
          choice={choice}
          onChange={setChoice}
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
              onChange={setChoice}
            />
          )}
        </Loaded>
      </Screen>
    </LiveScope>
  )
}

export default BoardScreen
