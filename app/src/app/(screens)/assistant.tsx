import { useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'

import { Chat } from '@/components/assistant/Chat'
import { QuestionBox } from '@/components/assistant/QuestionBox'
import { Header } from '@/components/kit/Header'
import { Screen } from '@/components/kit/Screen'
import { useConversation } from '@/hooks/assistant/useConversation'

const AssistantScreen = () => {
  const { t } = useTranslation('assistant')
  const conversation = useConversation()
  const drawn = useDeferredValue(conversation)

  return (
    <Screen
      footer={<QuestionBox onAsk={conversation.ask} />}
      header={<Header title={t('title')} />}
      scroll={false}
    >
      <Chat conversation={drawn} />
    </Screen>
  )
}

export default AssistantScreen
