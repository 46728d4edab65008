import { useTranslation } from 'react-i18next'

import { Answer } from '@/components/assistant/Answer'
import { Examples } from '@/components/assistant/Examples'
import { ReadingChips, type ReadingProps } from '@/components/assistant/ReadingChips'
import { RouteAnswer } from '@/components/assistant/RouteAnswer'
import { Says } from '@/components/assistant/Says'
import { Button } from '@/components/kit/Button'
import { Failure } from '@/components/kit/Failure'
import { Skeleton } from '@/components/kit/Skeleton'
import { RouteRows } from '@/components/place/RouteRows'
import type { Conversation, Exchange } from '@/hooks/assistant/useConversation'

interface Props {
  conversation: Conversation
  exchange: Exchange
}

export const Reply = ({ conversation, exchange }: Props) => {
  const { t } = useTranslation('assistant')
  const { error, id, reading, routes = [] } = exchange

  if (error)
    return (
      <Failure
        error={error}
        onRetry={() => conversation.retry(exchange)}
      />
    )
  if (reading === undefined)
    return (
      <Skeleton
        height={44}
        rows={2}
      />
    )
  const isOpen = conversation.openId === id
  if (reading === null && routes.length > 0)
    return (
      <RouteAnswer
        isOpen={isOpen}
        routes={routes}
      />
    )
  if (reading === null) {
    return (
      <>
        <Says>{t('notATrip')}</Says>
        <Examples onAsk={conversation.ask} />
      </>
    )
  }

  const props: ReadingProps = {
    onCorrect: (change) => conversation.correct(id, { ...reading, ...change }),
    reading,
  }
  return (
    <>
      <ReadingChips {...props} />
      {isOpen ? (
        <>
          <Answer {...props} />
          <RouteRows routes={routes} />
        </>
      ) : (
        <Button
          className="self-start"
          label={t('showAgain')}
          onPress={() => conversation.open(id)}
          variant="plain"
        />
      )}
    </>
  )
}
