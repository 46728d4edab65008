import { useTranslation } from 'react-i18next'

import { usePlatform } from '@/platform/platform'

/** The action that leads to where a refused permission can be given. */
export const useSystemSettings = () => {
  const { t } = useTranslation()
  const { notifier } = usePlatform()
  return { label: t('openSettings'), onPress: () => void notifier.openSettings() }
}
