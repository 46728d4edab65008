import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { deleteAccount } from '@/api/account'
import { signOut } from '@/api/accountSignOut'
import { BlockedRiders } from '@/components/account/BlockedRiders'
import { ContactRow } from '@/components/account/ContactRow'
import { Devices } from '@/components/account/Devices'
import { PrivacyRow } from '@/components/account/PrivacyRow'
import { ProfileRow } from '@/components/account/ProfileRow'
import { Heading } from '@/components/kit/Heading'
import { ListRow } from '@/components/kit/ListRow'
import { Text } from '@/components/kit/Text'
import { useProfile } from '@/hooks/account/useProfile'
import { confirmSheet } from '@/navigation/sheets'
import { usePlatform } from '@/platform/platform'

export const AccountSection = () => {
  const { t } = useTranslation('groups')
  const { secureStorage } = usePlatform()
  const { data: profile, signedOut } = useProfile()

  const askToDelete = () =>
    confirmSheet.open({
      body: t('account.deleteBody'),
      confirmLabel: t('account.deleteConfirm'),
      task: deleteAccount,
      title: t('account.deleteTitle'),
    })

  return (
    <View className="gap-1">
      <Heading>{t('account.heading')}</Heading>
      {signedOut && <Text tone="faint">{t('account.signedOut')}</Text>}
      {profile && (
        <View className="gap-2">
          <ProfileRow profile={profile} />
          <Devices />
          <BlockedRiders />
        </View>
      )}
      {!signedOut && (
        <>
          <ListRow
            icon="log-out"
            onPress={() => void signOut(secureStorage)}
            title={t('account.signOut')}
          />
          <ListRow
            icon="user-x"
            onPress={askToDelete}
            title={t('account.delete')}
            tone="bad"
          />
        </>
      )}
      <ContactRow />
      <PrivacyRow />
    </View>
  )
}
