import type { Group } from '@halfpast/contract/groups'
import { useTranslation } from 'react-i18next'

import { leaveGroup } from '@/api/groupActions'
import { IconButton } from '@/components/kit/IconButton'
import { backToGroups, openGroupDetails } from '@/navigation/groups'
import { menuSheet, type MenuAction } from '@/navigation/sheets'

export const GroupMenu = ({ group }: { group: Group }) => {
  const { t } = useTranslation('groups')
  const moderating = group.role === 'moderator'
  const handOver = group.memberCount > 1 ? 'feed.leaveModerator' : 'feed.leaveAlone'

  const actions: MenuAction[] = [
    {
      icon: 'info',
      label: t(moderating ? 'feed.aboutModerator' : 'feed.about'),
      onDone: () => openGroupDetails(group),
    },
    {
      icon: 'log-out',
      label: t('feed.leave'),
      onDone: backToGroups,
      question: {
        body: t(moderating ? handOver : 'feed.leaveMember'),
        confirmLabel: t('feed.leaveConfirm'),
        title: t('feed.leaveTitle'),
      },
      task: () => leaveGroup(group.id),
    },
  ]

  return (
    <IconButton
      className="-mr-2"
      icon="ellipsis-vertical"
      label={t('feed.options')}
      onPress={() => menuSheet.open({ actions, title: group.name })}
    />
  )
}
