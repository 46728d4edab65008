import { emailSchema } from '@halfpast/contract/accounts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { sendCode, signInWithPasskey } from '@/api/account'
import { CodeStep } from '@/components/account/CodeStep'
import { FieldForm } from '@/components/account/FieldForm'
import { Step } from '@/components/account/Step'
import { TaskButton } from '@/components/account/TaskButton'
import { usePlatform } from '@/platform/platform'

export const SignIn = () => {
  const { t } = useTranslation('groups')
  const { passkeys } = usePlatform()
  const [{ email, sent }, setAttempt] = useState({ email: '', sent: false })

  if (sent)
    return (
      <CodeStep
        email={email}
        onBack={() => setAttempt({ email, sent: false })}
      />
    )
  return (
    <Step
      body={t('signIn.emailBody')}

      title={t('signIn.emailTitle')}
    >
      <FieldForm
        autoCapitalize="none"
        autoComplete="email"
        defaultValue={email}
        hint={t('signIn.emailHint')}
        inputMode="email"
        label={t('signIn.email')}
        onSubmit={async (address) => {
          await sendCode(address)
          setAttempt({ email: address, sent: true })
        }}
        schema={emailSchema}
        submitLabel={t('signIn.sendCode')}
      />
      {passkeys.isSupported() && (
        <TaskButton
          icon="key-round"
          label={t('signIn.passkey')}
          task={() => signInWithPasskey(passkeys)}
          variant="soft"
        />
      )}
    </Step>
  )
}
