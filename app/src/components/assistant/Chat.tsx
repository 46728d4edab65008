import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Examples } from '@/components/assistant/Examples'
import { Reply } from '@/components/assistant/Reply'
import { Heading } from '@/components/kit/Heading'
import { Text } from '@/components/kit/Text'
import type { Conversation } from '@/hooks/assistant/useConversation'

/** The open question is kept at the top of the view, so that its answer reads from the start. */
export const Chat = ({ conversation }: { conversation: Conversation }) => {
  const { t } = useTranslation('assistant')
  const { exchanges, openId } = conversation
  const scroller = useRef<ScrollView>(null)
  const [viewHeight, setViewHeight] = useState(0)
  const [heights, setHeights] = useState<Record<number, number>>({})
  const openTop = exchanges.slice(0, openId).reduce((sum, { id }) => sum + (heights[id] ?? 0), 0)
  const isLaidOut = openId in heights

  useEffect(() => {
    if (isLaidOut) scroller.current?.scrollTo({ y: openTop })
  }, [isLaidOut, openTop])

  return (
    <ScrollView
      ref={scroller}
      contentContainerClassName="px-4"
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent: { layout } }) => setViewHeight((known) => layout.height || known)}
      tabIndex={0}
    >
      {exchanges.length === 0 && (
        <View className="gap-3 py-4">
          <Heading>{t('welcome')}</Heading>
          <Text tone="faint">{t('welcomeHint')}</Text>
          <Examples onAsk={conversation.ask} />
        </View>
      )}
      {exchanges.map((exchange) => (
        <View
          key={exchange.id}
          className="gap-3 pt-1 pb-4"
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.height > 0)
              setHeights((known) => ({ ...known, [exchange.id]: layout.height }))
          }}
          style={exchange === exchanges.at(-1) && { minHeight: viewHeight }}
        >
          <View className="bg-accent-soft max-w-[88%] self-end rounded-2xl rounded-br-md px-4 py-2.5">
            <Text>{exchange.text}</Text>
          </View>
          <Reply
            conversation={conversation}
            exchange={exchange}
          />
        </View>
      ))}
    </ScrollView>
  )
}
