import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { addPasskey, devicesQuery, signOutOthers } from '@/api/account'
import { PasskeyRow } from '@/components/account/PasskeyRow'
import { TaskButton } from '@/components/account/TaskButton'
import { ListRow } from '@/components/kit/ListRow'
import { usePasskeys } from '@/hooks/account/usePasskeys'
import { confirmSheet } from '@/navigation/sheets'

/** The account's passkeys and other phones. */
export const Devices = () => {
  const { t } = useTranslation('groups')
  const prompts = usePasskeys()
  const { data } = useQuery(devicesQuery)

  if (!data) return null
  const { otherSessions, passkeys } = data
  const askToSignOut = () =>
    confirmSheet.open({
      body: t('otherPhones.body'),
      confirmLabel: t('otherPhones.confirm'),
      task: signOutOthers,
      title: t('otherPhones.question'),
    })

  return (
    <>
      {passkeys.map((passkey, index) => (
        <PasskeyRow
          key={passkey.id}
          number={index + 1}
          passkey={passkey}
        />
      ))}
      {prompts && (
        <TaskButton
          // What it last said is of the passkeys that there were then.
          key={passkeys.length}
          doneText={(outcome) => (outcome === 'exists' ? t('passkeys.exists') : null)}
          icon="key-round"
          label={t(passkeys.length > 0 ? 'passkeys.another' : 'signIn.addPasskey')}
          task={() => addPasskey(prompts)}
          variant="soft"
        />
      )}
      {otherSessions > 0 && (
        <ListRow
          detail={t('otherPhones.count', { count: otherSessions })}
          icon="smartphone"
          onPress={askToSignOut}
          title={t('otherPhones.signOut')}
        />
      )}
    </>
  )
}
