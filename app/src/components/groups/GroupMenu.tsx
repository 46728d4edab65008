import type { Group } from '@halfpast/contract/groups'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { leaveGroup } from '@/api/groupActions'
import { ActionSheet } from '@/components/groups/ActionSheet'
import { IconButton } from '@/components/kit/IconButton'
import { backToGroups, openGroupDetails } from '@/utils/groups/links'

export const GroupMenu = ({ group }: { group: Group }) => {
  const { t } = useTranslation('groups')
  const [open, setOpen] = useState(false)
  const moderating = group.role === 'moderator'
  const handOver = group.memberCount > 1 ? 'feed.leaveModerator' : 'feed.leaveAlone'

  return (
    <>
      <IconButton
        className="-mr-2"
        icon="ellipsis-vertical"
        label={t('feed.options')}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        actions={[
          {
            icon: 'info',
            label: t(moderating ? 'feed.aboutModerator' : 'feed.about'),
            run: () => openGroupDetails(group),
          },
          {
            icon: 'log-out',
            label: t('feed.leave'),
            question: {
              body: t(moderating ? handOver : 'feed.leaveMember'),
              confirmLabel: t('feed.leaveConfirm'),
              title: t('feed.leaveTitle'),
            },
            run: () => leaveGroup(group.id).then(backToGroups),
          },
        ]}
        onClose={() => setOpen(false)}
        open={open}
        title={group.name}
      />
    </>
  )
}
