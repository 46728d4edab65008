import type { UserProfile } from '@halfpast/contract/accounts'
import { useTranslation } from 'react-i18next'

import { addPasskey } from '@/api/account'
import { NameForm } from '@/components/account/NameForm'
import { Step } from '@/components/account/Step'
import { TaskButton } from '@/components/account/TaskButton'
import { Button } from '@/components/kit/Button'
import { usePasskeys } from '@/hooks/account/usePasskeys'

/** After the first sign-in: a display name, then the offer of a passkey. */
export const Welcome = ({ onSkip, profile }: { profile: UserProfile; onSkip: () => void }) => {
  const { t } = useTranslation('groups')
  const passkeys = usePasskeys()

  return profile.displayName === null || !passkeys ? (
    <Step
      body={t('signIn.nameBody')}
      icon="user-round"
      title={t('signIn.nameTitle')}
    >
      <NameForm submitLabel={t('signIn.continue')} />
    </Step>
  ) : (
    <Step
      body={t('signIn.passkeyBody')}
      icon="key-round"
      title={t('signIn.passkeyTitle')}
    >
      <TaskButton
        label={t('signIn.addPasskey')}
        task={() => addPasskey(passkeys)}
      />
      <Button
        label={t('signIn.notNow')}
        onPress={onSkip}
        variant="plain"
      />
    </Step>
  )
}
