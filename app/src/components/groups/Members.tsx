import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { membersQuery } from '@/api/groupQueries'
import { MemberRow } from '@/components/groups/MemberRow'
import { Heading } from '@/components/kit/Heading'
import { Loaded } from '@/components/kit/Loaded'

export const Members = ({ groupId }: { groupId: string }) => {
  const { t } = useTranslation('groups')
  const query = useQuery(membersQuery(groupId))
  return (
    <View className="gap-1">
      <Heading>{t('members.heading')}</Heading>
      <Loaded query={query}>
        {({ members }) =>
          members.map((member) => (
            <MemberRow
              key={member.userId}
              member={member}
            />
          ))
        }
      </Loaded>
    </View>
  )
}
