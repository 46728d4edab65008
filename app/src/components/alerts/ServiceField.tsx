import { useTranslation } from 'react-i18next'

import { Field } from '@/components/alerts/Field'
import { Segmented } from '@/components/kit/Segmented'

interface Props {
  /** Of the service that the alert was made from. */
  time: string
  value: string | null
  onChange: (serviceTime: string | null) => void
}

export const ServiceField = ({ onChange, time, value }: Props) => {
  const { t } = useTranslation('saved')

  return (
    <Field label={t('editor.services')}>
      <Segmented
        label={t('editor.services')}
        onChange={(chosen) => onChange(chosen === 'one' ? time : null)}
        options={[
          { value: 'one', label: t('editor.oneService', { time }) },
          { value: 'every', label: t('editor.everyService') },
        ]}
        value={value ? 'one' : 'every'}
      />
    </Field>
  )
}
