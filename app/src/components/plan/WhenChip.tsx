import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/kit/Chip'
import { useToday } from '@/hooks/plan/useToday'
import { whenSheet } from '@/navigation/plan'
import { changePlan, usePlanForm } from '@/stores/plan'
import { timeAndDay } from '@/utils/plan/wording'

export const WhenChip = () => {
  const { t } = useTranslation('plan')
  const when = usePlanForm((form) => form.when)
  const today = useToday()
  const face =
    when.kind === 'now'
      ? { 'aria-label': t('when.now'), icon: 'clock' as const, label: t('when.justNow') }
      : { detail: timeAndDay(when.atMs, today), label: t(`when.kinds.${when.kind}`) }

  return (
    <Chip
      className="px-2"
      onPress={() =>
        whenSheet.open({ initial: when, onChoose: (chosen) => changePlan({ when: chosen }) })
      }
      {...face}
    />
  )
}
