import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/kit/EmptyState'
import { useToday } from '@/hooks/plan/useToday'
import type { BoardChoice } from '@/utils/stop/board'
import { whenText } from '@/utils/trains/whenText'

interface Props {
  nextAt: string | null
  choice: BoardChoice
  onChange: (choice: BoardChoice) => void
}

export const NoDepartures = ({ choice: { atMs, route }, nextAt, onChange }: Props) => {
  const { t } = useTranslation('stop')
  const today = useToday()

  return (
    <EmptyState
      icon="moon"
      title={t(atMs === undefined ? 'empty' : 'emptyThen')}
      {...(nextAt && {
        action: {
          label: t('showNext'),
          onPress: () => onChange({ atMs: Date.parse(nextAt), route }),
        },
        body: t('next', { when: whenText(nextAt, today) }),
      })}
    />
  )
}
