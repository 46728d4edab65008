import type { UserProfile } from '@halfpast/contract/accounts'
import type { Group } from '@halfpast/contract/groups'
import { MINUTE_MS } from '@halfpast/contract/time'
import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { groupQuery, isMissing } from '@/api/groupQueries'
import { AccountGate } from '@/components/account/AccountGate'
import { EmptyState } from '@/components/kit/EmptyState'
import { Header } from '@/components/kit/Header'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { useToken } from '@/hooks/account/useToken'
import { backToGroups } from '@/navigation/groups'

interface Props {
  children: (group: Group, profile: UserProfile) => ReactNode
}

/** Shows a screen about the group in the address, for as long as the rider is its member. */
export const MemberGate = ({ children }: Props) => {
  const { t } = useTranslation('groups')
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useQuery({
    ...groupQuery(id),
    refetchInterval: MINUTE_MS,
    enabled: Boolean(useToken()),
  })
  const gone = isMissing(query.error)
  const header = <Header title={query.data?.name ?? t('feed.title')} />
  const outside = (
    <EmptyState
      action={{ label: t('feed.toGroups'), onPress: backToGroups }}
      body={!gone && query.data?.removed ? t('members.cannotRejoin') : undefined}
      icon="lock"
      title={t(gone ? 'feed.gone' : 'feed.outside')}
    />
  )

  return (
    <AccountGate header={header}>
      {(profile) =>
        query.data?.role && !gone ? (
          children(query.data, profile)
        ) : (
          <Screen header={header}>
            {gone ? outside : <Loaded query={query}>{() => outside}</Loaded>}
          </Screen>
        )
      }
    </AccountGate>
  )
}
