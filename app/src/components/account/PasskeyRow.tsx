import type { Passkey } from '@halfpast/contract/accounts'
import { useTranslation } from 'react-i18next'

import { removePasskey } from '@/api/account'
import { Button } from '@/components/kit/Button'
import { ListRow } from '@/components/kit/ListRow'
import { confirmSheet } from '@/navigation/sheets'
import { dayText } from '@/utils/timeText'

export const PasskeyRow = ({ number, passkey }: { number: number; passkey: Passkey }) => {
  const { t } = useTranslation('groups')
  const { createdAt, id, lastUsedAt } = passkey
  const dates = [
    createdAt && t('passkeys.addedOn', { day: dayText(Date.parse(createdAt)) }),
    lastUsedAt && t('passkeys.usedOn', { day: dayText(Date.parse(lastUsedAt)) }),
  ]
  const askToRemove = () =>
    confirmSheet.open({
      body: t('passkeys.removeBody'),
      confirmLabel: t('passkeys.removeConfirm'),
      task: () => removePasskey(id),
      title: t('passkeys.removeTitle', { number }),
    })

  return (
    <ListRow
      detail={dates.filter(Boolean).join('\n')}
      icon="key-round"
      title={t('passkeys.name', { number })}
      trailing={
        <Button
          aria-label={t('passkeys.removeNamed', { number })}
          label={t('members.remove')}
          onPress={askToRemove}
          variant="plain"
        />
      }
    />
  )
}
