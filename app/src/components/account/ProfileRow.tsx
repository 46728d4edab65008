import type { Profile } from '@halfpast/contract/accounts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { NameForm } from '@/components/account/NameForm'
import { ListRow } from '@/components/kit/ListRow'
import { Sheet } from '@/components/kit/Sheet'
import { riderName } from '@/utils/groups/text'

export const ProfileRow = ({ profile }: { profile: Profile }) => {
  const { t } = useTranslation('groups')
  const [renaming, setRenaming] = useState(false)
  return (
    <>
      <ListRow
        detail={profile.email}
        icon="user-round"
        onPress={() => setRenaming(true)}
        title={riderName(profile)}
      />
      <Sheet
        onClose={() => setRenaming(false)}
        open={renaming}
        title={t('account.rename')}
      >
        <NameForm
          defaultValue={profile.displayName ?? ''}
          onSaved={() => setRenaming(false)}
          submitLabel={t('account.save')}
        />
      </Sheet>
    </>
  )
}
