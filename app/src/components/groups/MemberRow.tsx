import type { Membership } from '@halfpast/contract/groups'
import { useTranslation } from 'react-i18next'

import { removeMember } from '@/api/groupActions'
import { Button } from '@/components/kit/Button'
import { ListRow } from '@/components/kit/ListRow'
import { Tag } from '@/components/kit/Tag'
import { confirmSheet } from '@/navigation/sheets'
import { removalQuestion, riderName } from '@/utils/groups/text'
import { dayText } from '@/utils/timeText'

export const MemberRow = ({ member }: { member: Membership }) => {
  const { t } = useTranslation('groups')
  const name = riderName(member)

  return (
    <ListRow
      detail={t('members.joined', { day: dayText(Date.parse(member.joinedAt)) })}
      title={name}
      trailing={
        member.role === 'moderator' ? (
          <Tag label={t('members.moderator')} />
        ) : (
          <Button
            aria-label={t('members.removeNamed', { name })}
            label={t('members.remove')}
            onPress={() =>
              confirmSheet.open({ ...removalQuestion(member), task: () => removeMember(member) })
            }
            variant="plain"
          />
        )
      }
    />
  )
}
