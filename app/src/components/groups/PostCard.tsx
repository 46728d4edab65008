import type { Post } from '@halfpast/contract/groups'
import { MINUTE_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Banner } from '@/components/kit/Banner'
import { Card } from '@/components/kit/Card'
import { IconButton } from '@/components/kit/IconButton'
import { Tag } from '@/components/kit/Tag'
import { Text } from '@/components/kit/Text'
import { useClock } from '@/hooks/useNow'
import { ageText } from '@/utils/timeText'

const TAG_TONES = { cancelled: 'bad', crowded: 'accent', delay: 'warn', info: 'accent' } as const

interface Props {
  post: Post
  own: boolean
  moderating: boolean
  onOptions: () => void
}

export const PostCard = ({ moderating, onOptions, own, post }: Props) => {
  const { t } = useTranslation('groups')
  const name = post.displayName
  const postedAt = Date.parse(post.createdAt)
  const minutes = useClock((now) => Math.floor((now - postedAt) / MINUTE_MS))
  const age = minutes < 1 ? t('post.justNow') : ageText(postedAt, postedAt + minutes * MINUTE_MS)
  const details = [
    age,
    moderating && post.reportCount > 0 && t('post.reports', { count: post.reportCount }),
    post.reportedByMe && t('post.reported'),
  ]

  return (
    <Card className="mx-4 my-1 gap-2 py-3">
      <View
        accessible
        className="gap-1.5"
      >
        <View className="pr-8">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text
              className="shrink"
              weight="semibold"
            >
              {own ? t('post.own', { name }) : name}
            </Text>
            {post.tag && (
              <Tag
                label={t(`tags.${post.tag}`)}
                tone={TAG_TONES[post.tag]}
              />
            )}
          </View>
          <Text
            size="detail"
            tone="faint"
          >
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Text className="overflow-hidden">{post.text}</Text>
      </View>
      <IconButton
        className="absolute top-1 right-1"
        icon="ellipsis"
        label={t('post.options', { name })}
        onPress={onOptions}
        tone="faint"
      />
      {post.state === 'reported' && (
        <Banner
          action={{ label: t('post.review'), onPress: onOptions }}
          icon="eye-off"
          text={t('post.hidden')}
          tone="accent"
        />
      )}
    </Card>
  )
}
