import type { GroupSearch } from '@halfpast/contract/groups'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { isMissing, matchesQuery } from '@/api/groupQueries'
import { MatchCard } from '@/components/groups/MatchCard'
import { EmptyState } from '@/components/kit/EmptyState'
import { Loaded } from '@/components/kit/Loaded'

export const Matches = ({ onEntered, search }: { search: GroupSearch; onEntered: () => void }) => {
  const { t } = useTranslation('groups')
  const { data, error, refetch } = useQuery({
    ...matchesQuery(search),
    placeholderData: keepPreviousData,
  })
  return (
    <Loaded query={{ data: isMissing(error) ? { matches: [] } : data, error, refetch }}>
      {({ matches }) =>
        matches.length === 0 ? (
          <EmptyState
            body={t('list.noMatchHint')}
            icon="search-x"
            title={t('list.noMatch')}
          />
        ) : (
          matches.map((match) => (
            <MatchCard
              key={match.route.id}
              match={match}
              onEntered={onEntered}
            />
          ))
        )
      }
    </Loaded>
  )
}
