import { openURL } from 'expo-linking'
import { useTranslation } from 'react-i18next'

import { privacyPolicyUrl } from '@/api/account'
import { ListRow } from '@/components/kit/ListRow'

export const PrivacyRow = () => {
  const { t } = useTranslation('groups')
  return (
    <ListRow
      icon="shield-check"
      onPress={() => void openURL(privacyPolicyUrl())}
      title={t('account.privacy')}
    />
  )
}
