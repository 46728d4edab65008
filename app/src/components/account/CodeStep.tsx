import { CODE_LENGTH, CODE_LIFETIME_MIN, codeSchema } from '@halfpast/contract/accounts'
import { useTranslation } from 'react-i18next'

import { sendCode, signInWithCode } from '@/api/account'
import { FieldForm } from '@/components/account/FieldForm'
import { Step } from '@/components/account/Step'
import { TaskButton } from '@/components/account/TaskButton'
import { Button } from '@/components/kit/Button'

export const CodeStep = ({ email, onBack }: { email: string; onBack: () => void }) => {
  const { t } = useTranslation('groups')
  return (
    <Step
      body={t('signIn.codeBody', { email, minutes: CODE_LIFETIME_MIN })}
      icon="mail"
      title={t('signIn.codeTitle')}
    >
      <FieldForm
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        label={t('signIn.code', { digits: CODE_LENGTH })}
        onSubmit={(code) => signInWithCode(email, code)}
        schema={codeSchema}
        submitLabel={t('signIn.verify')}
      />
      <TaskButton
        doneText={t('signIn.resent')}
        label={t('signIn.resend')}
        task={() => sendCode(email)}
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
