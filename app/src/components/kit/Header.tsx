import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { IconButton } from '@/components/kit/IconButton'
import { Text } from '@/components/kit/Text'
import { goBack } from '@/navigation/goBack'

interface Props {
  title: string
  subtitle?: string
  /** Follows the subtitle. */
  stamp?: ReactNode
  /** A tab's header: a large title and no way back. */
  tab?: boolean
  trailing?: ReactNode
  onBack?: () => void
}

export const Header = ({ onBack = goBack, stamp, subtitle, tab, title, trailing }: Props) => {
  const { t } = useTranslation()
  return (
    <View
      className={cn('min-h-14 flex-row items-center gap-1 pt-3 pr-4 pb-2', tab ? 'pl-4' : 'pl-1.5')}
    >
      {!tab && (
        <IconButton
          icon="arrow-left"
          label={t('back')}
          onPress={onBack}
        />
      )}
      <View className="flex-1">
        <Text
          role="heading"
          size={tab ? 'title' : 'heading'}
          weight="semibold"
        >
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          {subtitle ? (
            <Text
              className="shrink"
              size="detail"
              tone="faint"
            >
              {subtitle}
            </Text>
          ) : null}
          {stamp}
        </View>
      </View>
      {trailing}
    </View>
  )
}
