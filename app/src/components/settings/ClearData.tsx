import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { clearReplies } from '@/api/queryClient'
import { Banner } from '@/components/kit/Banner'
import { Button } from '@/components/kit/Button'
import { ConfirmSheet } from '@/components/kit/ConfirmSheet'
import { Heading } from '@/components/kit/Heading'
import { Text } from '@/components/kit/Text'
import { type Platform, usePlatform } from '@/platform/platform'
import { dropUnusedReplies } from '@/reminders/schedules'
import { syncReminders } from '@/reminders/syncReminders'
import { clearStores } from '@/stores/persisted'

const clearLocalData = async (platform: Platform) => {
  await clearStores()
  await Promise.all([syncReminders(platform), clearReplies(), dropUnusedReplies()])
}

export const ClearData = () => {
  const { t } = useTranslation('settings')
  const platform = usePlatform()
  const [isAsking, setIsAsking] = useState(false)
  const clearing = useMutation({ mutationFn: clearLocalData, onSuccess: () => setIsAsking(false) })

  return (
    <>
      <Heading>{t('data')}</Heading>
      <Text tone="faint">{t('clearHint')}</Text>
      {clearing.isSuccess && (
        <Banner
          icon="check"
          text={t('cleared')}
        />
      )}
      <Button
        icon="trash-2"
        label={t('clear')}
        onPress={() => setIsAsking(true)}
        variant="danger"
      />
      <ConfirmSheet
        body={t('clearWarning')}
        busy={clearing.isPending}
        confirmLabel={t('clearConfirm')}
        error={clearing.isError ? t('clearFailed') : null}
        onClose={() => setIsAsking(false)}
        onConfirm={() => clearing.mutate(platform)}
        open={isAsking}
        title={t('clearQuestion')}
      />
    </>
  )
}
