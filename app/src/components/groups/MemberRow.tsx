import type { Member } from '@halfpast/contract/groups'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { removeMember } from '@/api/groupActions'
import { ConfirmTask } from '@/components/account/ConfirmTask'
import { Button } from '@/components/kit/Button'
import { ListRow } from '@/components/kit/ListRow'
import { Tag } from '@/components/kit/Tag'
import { removalQuestion, riderName } from '@/utils/groups/text'
import { dayText } from '@/utils/timeText'

export const MemberRow = ({ member }: { member: Member }) => {
  const { t } = useTranslation('groups')
  const [asking, setAsking] = useState(false)
  const name = riderName(member)

  return (
    <>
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
              onPress={() => setAsking(true)}
              variant="plain"
            />
          )
        }
      />
      <ConfirmTask
        onClose={() => setAsking(false)}
        open={asking}
        task={() => removeMember(member)}
        {...removalQuestion(member)}
      />
    </>
  )
}
