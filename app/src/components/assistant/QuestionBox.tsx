import { MAX_QUESTION_LENGTH } from '@halfpast/contract/assistant'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Input } from '@/components/kit/Input'
import { setQuestionDraft, useQuestionDraft } from '@/stores/questionDraft'

export const QuestionBox = ({ onAsk }: { onAsk: (text: string) => void }) => {
  const { t } = useTranslation('assistant')
  const draft = useQuestionDraft(({ text }) => text)
  const [triedEmpty, setTriedEmpty] = useState(false)
  const text = draft.trim()
  const tooLong = text.length > MAX_QUESTION_LENGTH

  const send = () => {
    setTriedEmpty(text === '')
    if (text === '' || tooLong) return
    onAsk(text)
    setQuestionDraft('')
    Keyboard.dismiss()
  }

  const problem = () => {
    if (tooLong) return t('question.tooLong', { length: text.length, limit: MAX_QUESTION_LENGTH })
    return triedEmpty && text === '' ? t('question.empty') : null
  }

  return (
    <View className="flex-row items-start gap-2">
      <Input
        className="flex-1"
        enterKeyHint="send"
        error={problem()}
        label={t('question.label')}
        labelHidden
        onChangeText={setQuestionDraft}
        onSubmitEditing={send}
        placeholder={t('question.placeholder')}
        value={draft}
      />
      <Button
        label={t('question.send')}
        onPress={send}
      />
    </View>
  )
}
