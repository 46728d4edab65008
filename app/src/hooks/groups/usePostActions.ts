import type { Group, Post } from '@halfpast/contract/groups'
import { useTranslation } from 'react-i18next'

import { block, removeMember, removePost, reportPost, restorePost } from '@/api/groupActions'
import type { MenuAction } from '@/navigation/sheets'
import { removalQuestion } from '@/utils/groups/text'

/** What the rider may do about a post in this group. */
export const usePostActions = (group: Group, userId: string) => {
  const { t } = useTranslation('groups')
  const moderating = group.role === 'moderator'

  return (post: Post): MenuAction[] => {
    const name = post.displayName
    const byOther = post.userId !== userId
    const hidden = post.state === 'reported'
    const actions: (MenuAction | false)[] = [
      hidden &&
        moderating && { icon: 'eye', label: t('post.restore'), task: () => restorePost(post.id) },
      byOther &&
        !hidden &&
        !post.reportedByMe && {
          icon: 'flag',
          label: t('post.report'),
          question: {
            body: t('post.reportBody'),
            confirmLabel: t('post.reportConfirm'),
            title: t('post.reportTitle'),
          },
          task: () => reportPost(post.id),
        },
      byOther && {
        icon: 'ban',
        label: t('post.block', { name }),
        question: {
          body: t('post.blockBody'),
          confirmLabel: t('post.blockConfirm'),
          title: t('post.blockTitle', { name }),
        },
        task: () => block(post.userId),
      },
      !byOther && {
        icon: 'trash-2',
        label: t('post.delete'),
        question: {
          body: t('post.removeBody'),
          confirmLabel: t('post.deleteConfirm'),
          title: t('post.deleteTitle'),
        },
        task: () => removePost(post.id),
      },
      moderating &&
        byOther && {
          icon: 'trash-2',
          label: t('post.remove'),
          question: {
            body: t('post.removeBody'),
            confirmLabel: t('members.remove'),
            title: t('post.removeTitle'),
          },
          task: () => removePost(post.id),
        },
      moderating &&
        byOther && {
          icon: 'user-x',
          label: t('members.removeNamed', { name }),
          question: removalQuestion(post),
          task: () => removeMember(post),
        },
    ]
    return actions.filter((action) => action !== false)
  }
}
