import type { Group } from '@halfpast/contract/groups'

import { Card } from '@/components/kit/Card'
import { ListRow } from '@/components/kit/ListRow'
import { RoutePill } from '@/components/transit/RoutePill'
import { useRouteTones } from '@/hooks/useRouteTones'
import { openGroup } from '@/utils/groups/links'
import { membershipText } from '@/utils/groups/text'

export const GroupRow = ({ group }: { group: Group }) => {
  const { tint } = useRouteTones(group.route.color)
  return (
    <Card
      className="py-1.5"
      style={{ backgroundColor: tint }}
    >
      <ListRow
        detail={membershipText(group)}
        leading={<RoutePill route={group.route} />}
        onPress={() => openGroup(group)}
        title={group.name}
      />
    </Card>
  )
}
