import { CODE_LIFETIME_MIN, emailSchema } from '@halfpast/contract/accounts'
import { MINUTE_MS } from '@halfpast/contract/time'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { sendCode, signInWithPasskey } from '@/api/account'
import { CodeStep } from '@/components/account/CodeStep'
import { FieldForm } from '@/components/account/FieldForm'
import { PrivacyRow } from '@/components/account/PrivacyRow'
import { Step } from '@/components/account/Step'
import { TaskButton } from '@/components/account/TaskButton'
import { usePasskeys } from '@/hooks/account/usePasskeys'
import { trueNow } from '@/stores/clock'
import { noteCodeRequest, useCodeRequest } from '@/stores/codeRequest'

export const SignIn = () => {
  const { t } = useTranslation('groups')
  const passkeys = usePasskeys()
  const { askedAt, email } = useCodeRequest()
  const [openedAt] = useState(trueNow)
  const { error, mutate, reset, status } = useMutation({ mutationFn: sendCode })

  // Whatever the server answers, and even if it never does, a code may reach the rider.
  const hasAsked = status !== 'idle' || openedAt - askedAt < CODE_LIFETIME_MIN * MINUTE_MS
  if (email && hasAsked)
    return (
      <CodeStep
        email={email}
        onBack={() => {
          noteCodeRequest(email, 0)
          reset()
        }}
        onResend={() => mutate(email)}
        sending={{ error, status }}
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
        onSubmit={async (address) => mutate(address)}
        schema={emailSchema}
        submitLabel={t('signIn.sendCode')}
      />
      {passkeys && (
        <TaskButton
          icon="key-round"
          label={t('signIn.passkey')}
          task={() => signInWithPasskey(passkeys)}
          variant="soft"
        />
      )}
      <PrivacyRow />
    </Step>
  )
}
