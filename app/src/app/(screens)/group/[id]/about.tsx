import { useTranslation } from 'react-i18next'

import { MemberGate } from '@/components/groups/MemberGate'
import { Members } from '@/components/groups/Members'
import { Rules } from '@/components/groups/Rules'
import { Header } from '@/components/kit/Header'
import { Heading } from '@/components/kit/Heading'
import { Screen } from '@/components/kit/Screen'
import { groupTitle, membershipText } from '@/utils/groups/text'

const AboutGroupScreen = () => {
  const { t } = useTranslation('groups')
  return (
    <MemberGate>
      {(group) => (
        <Screen
          header={
            <Header
              subtitle={membershipText(group)}
              title={groupTitle(group)}
            />
          }
        >
          <Heading>{t('rules.title')}</Heading>
          <Rules />
          {group.role === 'moderator' && <Members groupId={group.id} />}
        </Screen>
      )}
    </MemberGate>
  )
}

export default AboutGroupScreen
