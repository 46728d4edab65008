import { useTranslation } from 'react-i18next'

import { AccountGate } from '@/components/account/AccountGate'
import { GroupFinder } from '@/components/groups/GroupFinder'
import { Header } from '@/components/kit/Header'
import { Screen } from '@/components/kit/Screen'

const GroupsTab = () => {
  const { t } = useTranslation('groups')
  const header = (
    <Header
      tab
      title={t('list.title')}
    />
  )
  return (
    <AccountGate header={header}>
      {() => (
        <Screen header={header}>
          <GroupFinder />
        </Screen>
      )}
    </AccountGate>
  )
}

export default GroupsTab
