import { useTranslation } from 'react-i18next'

import { Button } from '@/components/kit/Button'
import { Sheet } from '@/components/kit/Sheet'
import { Text } from '@/components/kit/Text'

interface Props {
  open: boolean
  title: string
  body: string
  confirmLabel: string
  busy?: boolean
  error?: string | null
  onConfirm: () => void
  onClose: () => void
}

/** Asks before something that cannot be undone. */
export const ConfirmSheet = ({ body, busy, confirmLabel, error, onConfirm, ...sheet }: Props) => {
  const { t } = useTranslation()
  return (
    <Sheet {...sheet}>
      <Text tone="faint">{body}</Text>
      {error ? (
        <Text
          role="alert"
          tone="bad"
        >
          {error}
        </Text>
      ) : null}
      <Button
        busy={busy}
        label={confirmLabel}
        onPress={onConfirm}
        variant="danger"
      />
      <Button
        label={t('cancel')}
        onPress={sheet.onClose}
        variant="plain"
      />
    </Sheet>
  )
}
