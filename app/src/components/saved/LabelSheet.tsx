import { type ReactNode, useState, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Input } from '@/components/kit/Input'
import { Sheet } from '@/components/kit/Sheet'
import type { SheetProps } from '@/components/kit/sheetRoute'
import { StorageBanner } from '@/components/saved/StorageBanner'
import type { LabelQuestion } from '@/navigation/saved'
import { settleStores } from '@/stores/persisted'
import { labelSchema, MAX_LABEL_LENGTH } from '@/utils/saved/savedRoute'

interface Props extends SheetProps<LabelQuestion> {
  title: string
  children?: ReactNode
}

/** Names or renames a saved route. */
export const LabelSheet = ({ children, close, initial, onSave, onType, title }: Props) => {
  const { t } = useTranslation('saved')
  const field = useRef<TextInput>(null)
  const [typed, setTyped] = useState(initial)
  const [wasTried, setWasTried] = useState(false)
  const checked = labelSchema.safeParse(typed)

  const save = async () => {
    setWasTried(true)
    if (!checked.success) return
    onSave(checked.data)
    if (await settleStores()) close()
  }

  return (
    <Sheet
      field={initial === '' ? field : undefined}
      title={title}
    >
      <Input
        ref={field}
        enterKeyHint="done"
        error={
          wasTried && !checked.success ? t('routes.labelError', { max: MAX_LABEL_LENGTH }) : null
        }
        label={t('routes.label')}
        onChangeText={(text) => {
          setTyped(text)
          onType(text)
        }}
        onSubmitEditing={() => void save()}
        placeholder={t('routes.labelHint')}
        value={typed}
      />
      <StorageBanner />
      <Button
        label={t('save')}
        onPress={() => void save()}
      />
      {children}
    </Sheet>
  )
}
