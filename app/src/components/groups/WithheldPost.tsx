import type { Post } from '@halfpast/contract/groups'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { removePost } from '@/api/groupActions'
import { Notice } from '@/components/groups/Notice'
import { Banner } from '@/components/kit/Banner'
import { clockOf } from '@/utils/timeText'

/** What an author sees in place of their hidden or removed post. */
export const WithheldPost = ({ onOptions, post }: { post: Post; onOptions: () => void }) => {
  const { t } = useTranslation('groups')
  const time = clockOf(post.createdAt)
  return (
    <View className="mx-4 my-1">
      {post.state === 'removed' ? (
        <Notice
          dismiss={() => removePost(post.id)}
          text={t('post.ownRemoved', { time })}
        />
      ) : (
        <Banner
          action={{ label: t('post.ownOptions'), onPress: onOptions }}
          icon="eye-off"
          text={t('post.ownHidden', { time })}
          tone="accent"
        />
      )}
    </View>
  )
}
