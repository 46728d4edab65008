import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { addPasskey, deleteAccount, signOut } from '@/api/account'
import { BlockedRiders } from '@/components/account/BlockedRiders'
import { ContactRow } from '@/components/account/ContactRow'
import { ProfileRow } from '@/components/account/ProfileRow'
import { TaskButton } from '@/components/account/TaskButton'
import { Heading } from '@/components/kit/Heading'
import { ListRow } from '@/components/kit/ListRow'
import { Text } from '@/components/kit/Text'
import { useProfile } from '@/hooks/account/useProfile'
import { confirmSheet } from '@/navigation/sheets'
import { usePlatform } from '@/platform/platform'

export const AccountSection = () => {
  const { t } = useTranslation('groups')
  const { passkeys } = usePlatform()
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
          {passkeys.isSupported() && (
            <TaskButton
              icon="key-round"
              label={t(profile.hasPasskey ? 'account.anotherPasskey' : 'signIn.addPasskey')}
              task={() => addPasskey(passkeys)}
              variant="soft"
            />
          )}
          <BlockedRiders />
        </View>
      )}
      <ContactRow />
      {!signedOut && (
        <>
          <ListRow
            icon="log-out"
            onPress={() => void signOut()}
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
    </View>
  )
}
