import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/kit/Banner'
import { settleStores, useStorageProblem } from '@/stores/persisted'

export const StorageBanner = () => {
  const { t } = useTranslation(['saved', 'common'])
  const problem = useStorageProblem()

  if (!problem) return null
  return (
    <Banner
      action={{ label: t('common:retry'), onPress: () => void settleStores() }}
      icon="triangle-alert"
      text={t(`storage.${problem}`)}
      tone="bad"
    />
  )
}
