import Constants from 'expo-constants'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Heading } from '@/components/kit/Heading'
import { ListRow } from '@/components/kit/ListRow'
import { Text } from '@/components/kit/Text'
import { AppMark } from '@/components/shell/AppMark'

const SOURCES = ['transit', 'streets', 'addresses'] as const

export const Credits = () => {
  const { t } = useTranslation('settings')
  return (
    <View>
      <Heading>{t('credits.title')}</Heading>
      {SOURCES.map((source) => (
        <ListRow
          key={source}
          detail={t(`credits.${source}Source`)}
          title={t(`credits.${source}`)}
        />
      ))}
      <View className="flex-row items-center gap-3 pt-3">
        <AppMark />
        <Text
          className="flex-1"
          size="detail"
          tone="faint"
        >
          {t('about', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </View>
    </View>
  )
}
