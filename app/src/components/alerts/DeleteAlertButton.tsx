import { useTranslation } from 'react-i18next'

import { Button } from '@/components/kit/Button'
import { confirmSheet } from '@/navigation/sheets'

export const DeleteAlertButton = ({ onDelete }: { onDelete: () => void }) => {
  const { t } = useTranslation('saved')
  const ask = () =>
    confirmSheet.open({
      body: t('editor.deleteHint'),
      confirmLabel: t('routes.delete'),
      onDone: onDelete,
      title: t('editor.deleteQuestion'),
    })

  return (
    <Button
      icon="trash-2"
      label={t('editor.delete')}
      onPress={ask}
      variant="danger"
    />
  )
}
