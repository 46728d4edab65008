import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { ownGroupsQuery } from '@/api/groupQueries'
import { Disconnected } from '@/components/groups/Disconnected'
import { GroupRow } from '@/components/groups/GroupRow'
import { EmptyState } from '@/components/kit/EmptyState'
import { Heading } from '@/components/kit/Heading'
import { Loaded } from '@/components/kit/Loaded'

export const OwnGroups = () => {
  const { t } = useTranslation('groups')
  const query = useQuery({ ...ownGroupsQuery, subscribed: useIsFocused() })
  return (
    <Loaded query={query}>
      {({ groups }) => (
        <>
          {query.isError && <Disconnected onRetry={query.refetch} />}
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
