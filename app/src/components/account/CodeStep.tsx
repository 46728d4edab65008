import { CODE_LENGTH, CODE_LIFETIME_MIN, codeSchema } from '@halfpast/contract/accounts'
import type { MutationStatus } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { signInWithCode } from '@/api/account'
import { failureText } from '@/api/failures'
import { FieldForm } from '@/components/account/FieldForm'
import { Step } from '@/components/account/Step'
import { Banner } from '@/components/kit/Banner'
import { Button } from '@/components/kit/Button'

/** `idle` follows a restart, when nothing says how the sending went. */
const WORDING = { error: 'unsure', idle: 'unsure', pending: 'sending', success: 'sent' } as const

interface Props {
  email: string
  sending: { error: Error | null; status: MutationStatus }
  onResend: () => void
  onBack: () => void
}

export const CodeStep = ({ email, onBack, onResend, sending: { error, status } }: Props) => {
  const { t } = useTranslation('groups')
  const [askedAgain, setAskedAgain] = useState(false)
  const notice = askedAgain && status === 'success' ? t('signIn.resent') : failureText(error)

  return (
    <Step
      body={t(`signIn.${WORDING[status]}Body`, { email, minutes: CODE_LIFETIME_MIN })}
      icon="mail"
      title={t(`signIn.${WORDING[status]}Title`)}
    >
      {notice ? (
        <Banner
          icon={error ? 'circle-alert' : 'check'}
          text={notice}
          tone={error ? 'bad' : 'faint'}
        />
      ) : null}
      <FieldForm
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        label={t('signIn.code', { digits: CODE_LENGTH })}
        onSubmit={(code) => signInWithCode(email, code)}
        schema={codeSchema}
        submitLabel={t('signIn.verify')}
      />
      <Button
        busy={status === 'pending'}
        label={t('signIn.resend')}
        onPress={() => {
          setAskedAgain(true)
          onResend()
        }}
        variant="plain"
      />
      <Button
        label={t('signIn.otherAddress')}
        onPress={onBack}
        variant="plain"
      />
    </Step>
  )
}
