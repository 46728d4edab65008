import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/kit/Button'
import { ConfirmSheet } from '@/components/kit/ConfirmSheet'

export const DeleteAlertButton = ({ onDelete }: { onDelete: () => void }) => {
  const { t } = useTranslation('saved')
  const [isAsking, setIsAsking] = useState(false)

  return (
    <>
      <Button
        icon="trash-2"
        label={t('editor.delete')}
        onPress={() => setIsAsking(true)}
        variant="danger"
      />
      <ConfirmSheet
        body={t('editor.deleteHint')}
        confirmLabel={t('routes.delete')}
        onClose={() => setIsAsking(false)}
        onConfirm={onDelete}
        open={isAsking}
        title={t('editor.deleteQuestion')}
      />
    </>
  )
}
