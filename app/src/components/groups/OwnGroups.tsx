import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { dismissRemoval } from '@/api/groupActions'
import { ownGroupsQuery } from '@/api/groupQueries'
import { Disconnected } from '@/components/groups/Disconnected'
import { GroupRow } from '@/components/groups/GroupRow'
import { Notice } from '@/components/groups/Notice'
import { EmptyState } from '@/components/kit/EmptyState'
import { Heading } from '@/components/kit/Heading'
import { Loaded } from '@/components/kit/Loaded'
import { useInFront } from '@/hooks/useInFront'
import { groupTitle } from '@/utils/groups/text'

export const OwnGroups = () => {
  const { t } = useTranslation('groups')
  const query = useQuery({ ...ownGroupsQuery, subscribed: useInFront() })
  return (
    <Loaded query={query}>
      {({ groups, removedFrom }) => (
        <>
          {query.isError && <Disconnected onRetry={query.refetch} />}
          {removedFrom.map((group) => (
            <Notice
              key={group.id}
              dismiss={() => dismissRemoval(group.id)}
              text={t('list.removedFrom', { name: groupTitle(group) })}
            />
          ))}
          {groups.length === 0 ? (
            <EmptyState
              body={t('list.emptyHint')}
              icon="search"
              title={t('list.empty')}
            />
          ) : (
            <Heading>{t('list.mine')}</Heading>
          )}
          {groups.map((group) => (
            <GroupRow
              key={group.id}
              group={group}
            />
          ))}
        </>
      )}
    </Loaded>
  )
}
