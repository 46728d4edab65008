import type { Group } from '@halfpast/contract/groups'

import { Card } from '@/components/kit/Card'
import { ListRow } from '@/components/kit/ListRow'
import { LineColors } from '@/components/transit/LineColors'
import { RoutePill } from '@/components/transit/RoutePill'
import { openGroup } from '@/navigation/groups'
import { groupDetail } from '@/utils/groups/text'

export const GroupRow = ({ group }: { group: Group }) => (
  <LineColors color={group.route.color}>
    <Card className="py-1.5">
      <ListRow
        detail={groupDetail(group)}
        leading={<RoutePill route={group.route} />}
        onPress={() => openGroup(group)}
        title={group.name}
      />
    </Card>
  </LineColors>
)
