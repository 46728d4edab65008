import { useQuery } from '@tanstack/react-query'
import { openURL } from 'expo-linking'
import { useTranslation } from 'react-i18next'

import { contactQuery } from '@/api/account'
import { ListRow } from '@/components/kit/ListRow'

export const ContactRow = () => {
  const { t } = useTranslation('groups')
  const email = useQuery(contactQuery).data?.email

  if (!email) return null
  // On a phone with no mail app, the address is still there to read.
  const write = () => void openURL(`mailto:${email}`).catch(() => {})
  return (
    <ListRow
      detail={email}
      icon="mail"
      onPress={write}
      title={t('rules.contact')}
    />
  )
}
