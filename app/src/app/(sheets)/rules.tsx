import { useTranslation } from 'react-i18next'

import { changeProfile } from '@/api/account'
import { TaskButton } from '@/components/account/TaskButton'
import { Rules } from '@/components/groups/Rules'
import { Sheet } from '@/components/kit/Sheet'
import { sheetRoute, type SheetProps } from '@/components/kit/sheetRoute'
import { rulesSheet } from '@/navigation/groups'

const RulesSheet = ({ close, onAccepted }: SheetProps<{ onAccepted: () => void }>) => {
  const { t } = useTranslation('groups')
  return (
    <Sheet title={t('rules.title')}>
      <Rules />
      <TaskButton
        label={t('rules.accept')}
        task={() => changeProfile({ acceptRules: true }).then(() => close(onAccepted))}
      />
    </Sheet>
  )
}

export default sheetRoute(rulesSheet, RulesSheet)
