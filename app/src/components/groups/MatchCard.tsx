import type { GroupMatch } from '@halfpast/contract/groups'
import { useTranslation } from 'react-i18next'

import { enterGroup } from '@/api/groupActions'
import { TaskButton } from '@/components/account/TaskButton'
import { GroupRow } from '@/components/groups/GroupRow'
import { Card } from '@/components/kit/Card'
import { ListRow } from '@/components/kit/ListRow'
import { Text } from '@/components/kit/Text'
import { RoutePill } from '@/components/transit/RoutePill'
import { openGroup } from '@/navigation/groups'
import { membershipText } from '@/utils/groups/text'

export const MatchCard = ({ match, onEntered }: { match: GroupMatch; onEntered: () => void }) => {
  const { t } = useTranslation('groups')
  const { group, name, route } = match

  if (group?.role) return <GroupRow group={group} />
  return (
    <Card className="gap-1 pt-1.5">
      <ListRow
        detail={group ? membershipText(group) : t('list.noGroup')}
        leading={<RoutePill route={route} />}
        title={name}
      />
      {group?.removed ? (
        <Text
          size="detail"
          tone="faint"
        >
          {t('members.cannotRejoin')}
        </Text>
      ) : (
        <TaskButton
          aria-label={t(group ? 'list.joinNamed' : 'list.createNamed', { name: route.name })}
          label={t(group ? 'list.join' : 'list.create')}
          task={async () => {
            const entered = await enterGroup(match)
            onEntered()
            openGroup(entered)
          }}
          variant={group ? 'primary' : 'soft'}
        />
      )}
    </Card>
  )
}
