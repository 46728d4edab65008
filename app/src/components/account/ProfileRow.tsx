import type { UserProfile } from '@halfpast/contract/accounts'

import { ListRow } from '@/components/kit/ListRow'
import { displayNameSheet } from '@/navigation/groups'
import { riderName } from '@/utils/groups/text'

export const ProfileRow = ({ profile }: { profile: UserProfile }) => (
  <ListRow
    detail={profile.email}
    icon="user-round"
    onPress={() => displayNameSheet.open({ name: profile.displayName ?? '' })}
    title={riderName(profile)}
  />
)
