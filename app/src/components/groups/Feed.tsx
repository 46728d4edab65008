import type { Group, Post } from '@halfpast/contract/groups'
import type { LegendListRef } from '@legendapp/list/react-native'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Disconnected } from '@/components/groups/Disconnected'
import { PostCard } from '@/components/groups/PostCard'
import { WithheldPost } from '@/components/groups/WithheldPost'
import { Button } from '@/components/kit/Button'
import { EmptyState } from '@/components/kit/EmptyState'
import { Loaded } from '@/components/kit/Loaded'
import { LongList } from '@/components/kit/LongList'
import { Skeleton } from '@/components/kit/Skeleton'
import { useFeed } from '@/hooks/groups/useFeed'
import { usePostActions } from '@/hooks/groups/usePostActions'
import { menuSheet } from '@/navigation/sheets'

export const Feed = ({ group, userId }: { group: Group; userId: string }) => {
  const { t } = useTranslation('groups')
  const feed = useFeed(group.id)
  const actionsFor = usePostActions(group, userId)
  const showMenu = (post: Post) =>
    menuSheet.open({
      actions: actionsFor(post),
      title: t('post.title', { name: post.displayName }),
    })

  // A rider who posts from far down the feed is taken up to see it.
  const list = useRef<LegendListRef>(null)
  const ownNewestId = feed.data?.[0]?.userId === userId ? feed.data[0].id : null
  useEffect(() => {
    if (ownNewestId) void list.current?.scrollToOffset({ animated: false, offset: 0 })
  }, [ownNewestId])

  const moderating = group.role === 'moderator'
  const awaitsReview = (post: Post) => moderating && post.state === 'reported'
  const reviewCount = feed.data?.filter(awaitsReview).length ?? 0
  const showReview = () =>
    void list.current?.scrollToIndex({
      animated: false,
      index: feed.data?.findIndex(awaitsReview) ?? 0,
    })

  return (
    <Loaded
      query={feed}
      skeleton={
        <View className="px-4">
          <Skeleton height={96} />
        </View>
      }
    >
      {(posts) => (
        <>
          {feed.disconnected && (
            <View className="px-4 pb-2">
              <Disconnected onRetry={feed.refetch} />
            </View>
          )}
          {reviewCount > 0 && (
            <View className="px-4 pb-2">
              <Button
                icon="eye-off"
                label={t('feed.toReview', { count: reviewCount })}
                onPress={showReview}
                variant="soft"
              />
            </View>
          )}
          <LongList
            ref={list}
            ListEmptyComponent={
              <EmptyState
                body={t('feed.emptyHint')}
                icon="messages-square"
                title={t('feed.empty')}
              />
            }
            data={posts}
            estimatedItemSize={112}
            extraData={group.role}
            keyExtractor={(post) => post.id}
            keyboardDismissMode="on-drag"
            recycleItems={false}
            renderItem={({ item: post }) =>
              post.state === 'visible' || awaitsReview(post) ? (
                <PostCard
                  moderating={moderating}
                  onOptions={() => showMenu(post)}
                  own={post.userId === userId}
                  post={post}
                />
              ) : (
                <WithheldPost
                  onOptions={() => showMenu(post)}
                  post={post}
                />
              )
            }
            tabIndex={0}
          />
        </>
      )}
    </Loaded>
  )
}
