import { displayNameSchema } from '@halfpast/contract/accounts'
import { useTranslation } from 'react-i18next'

import { changeProfile } from '@/api/account'
import { FieldForm } from '@/components/account/FieldForm'

interface Props {
  defaultValue?: string
  submitLabel: string
  onSaved?: () => void
}

export const NameForm = ({ onSaved, ...form }: Props) => {
  const { t } = useTranslation('groups')
  return (
    <FieldForm
      autoCapitalize="words"
      autoComplete="nickname"
      label={t('signIn.name')}
      onSubmit={(displayName) => changeProfile({ displayName }).then(onSaved)}
      schema={displayNameSchema}
      {...form}
    />
  )
}
