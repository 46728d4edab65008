import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/kit/Banner'
import { Button } from '@/components/kit/Button'
import { Heading } from '@/components/kit/Heading'
import { Text } from '@/components/kit/Text'
import { confirmSheet } from '@/navigation/sheets'
import { usePlatform } from '@/platform/platform'
import { clearLocalData } from '@/reminders/clearLocalData'

export const ClearData = () => {
  const { t } = useTranslation('settings')
  const platform = usePlatform()
  const [isCleared, setIsCleared] = useState(false)

  const ask = () =>
    confirmSheet.open({
      body: t('clearWarning'),
      confirmLabel: t('clearConfirm'),
      failedText: t('clearFailed'),
      onDone: () => setIsCleared(true),
      task: () => clearLocalData(platform),
      title: t('clearQuestion'),
    })

  return (
    <>
      <Heading>{t('data')}</Heading>
      <Text tone="faint">{t('clearHint')}</Text>
      {isCleared && (
        <Banner
          icon="check"
          text={t('cleared')}
        />
      )}
      <Button
        icon="trash-2"
        label={t('clear')}
        onPress={ask}
        variant="danger"
      />
    </>
  )
}
