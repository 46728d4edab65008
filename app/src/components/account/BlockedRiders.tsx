import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { unblock } from '@/api/groupActions'
import { blocksQuery } from '@/api/groupQueries'
import { TaskButton } from '@/components/account/TaskButton'
import { Fold } from '@/components/kit/Fold'
import { ListRow } from '@/components/kit/ListRow'
import { riderName } from '@/utils/groups/text'

export const BlockedRiders = () => {
  const { t } = useTranslation('groups')
  const blocked = useQuery(blocksQuery).data?.blocked ?? []

  if (blocked.length === 0) return null
  return (
    <Fold
      icon="ban"
      title={t('account.blocked')}
    >
      {blocked.map((rider) => (
        <ListRow
          key={rider.userId}
          title={riderName(rider)}
          trailing={
            <View className="max-w-1/2">
              <TaskButton
                aria-label={t('account.unblockNamed', { name: riderName(rider) })}
                label={t('account.unblock')}
                task={() => unblock(rider.userId)}
                variant="plain"
              />
            </View>
          }
        />
      ))}
    </Fold>
  )
}
