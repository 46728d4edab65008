import type { Group } from '@halfpast/contract/groups'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/kit/Card'
import { ListRow } from '@/components/kit/ListRow'
import { Tag } from '@/components/kit/Tag'
import { LineColors } from '@/components/transit/LineColors'
import { RoutePill } from '@/components/transit/RoutePill'
import { openGroup } from '@/navigation/groups'
import { membershipText } from '@/utils/groups/text'

export const GroupRow = ({ group }: { group: Group }) => {
  const { t } = useTranslation('groups')
  return (
    <LineColors color={group.route.color}>
      <Card className="py-1.5">
        <ListRow
          detail={membershipText(group)}
          leading={<RoutePill route={group.route} />}
          onPress={() => openGroup(group)}
          title={group.name}
        />
        {group.reviewCount > 0 && (
          <View className="items-start pb-2">
            <Tag label={t('feed.toReview', { count: group.reviewCount })} />
          </View>
        )}
      </Card>
    </LineColors>
  )
}
