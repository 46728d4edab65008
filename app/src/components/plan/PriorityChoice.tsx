import { prioritySchema } from '@halfpast/contract/plan'
import { useTranslation } from 'react-i18next'

import { Segmented } from '@/components/kit/Segmented'
import { changePlan, usePlanForm } from '@/stores/plan'

export const PriorityChoice = () => {
  const { t } = useTranslation('plan')
  return (
    <Segmented
      label={t('priorities.label')}
      onChange={(priority) => changePlan({ priority })}
      options={prioritySchema.options.map((value) => ({ label: t(`priorities.${value}`), value }))}
      value={usePlanForm((form) => form.priority)}
    />
  )
}
