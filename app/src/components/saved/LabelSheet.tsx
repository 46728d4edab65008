import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/kit/Button'
import { Input } from '@/components/kit/Input'
import { Sheet } from '@/components/kit/Sheet'
import { StorageBanner } from '@/components/saved/StorageBanner'
import { settleStores } from '@/stores/persisted'
import { labelSchema, MAX_LABEL_LENGTH } from '@/utils/saved/savedRoute'

interface Props {
  open: boolean
  title: string
  label: string
  onSave: (label: string) => void
  onClose: () => void
  children?: ReactNode
}

/** Names or renames a saved route. What was typed is still there if the sheet is opened again. */
export const LabelSheet = ({ children, label, onSave, ...sheet }: Props) => {
  const { t } = useTranslation('saved')
  const [typed, setTyped] = useState<string>()
  const [wasTried, setWasTried] = useState(false)
  const checked = labelSchema.safeParse(typed ?? label)

  const save = async () => {
    setWasTried(true)
    if (!checked.success) return
    onSave(checked.data)
    setTyped(undefined)
    if (await settleStores()) sheet.onClose()
  }

  return (
    <Sheet {...sheet}>
      <Input
        autoFocus={label === ''}
        enterKeyHint="done"
        error={
          wasTried && !checked.success ? t('routes.labelError', { max: MAX_LABEL_LENGTH }) : null
        }
        label={t('routes.label')}
        onChangeText={setTyped}
        onSubmitEditing={() => void save()}
        placeholder={t('routes.labelHint')}
        value={typed ?? label}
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
