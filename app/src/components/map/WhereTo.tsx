import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { askWhereTo } from '@/navigation/plan'

export const WhereTo = () => {
  const { t } = useTranslation(['map', 'plan'])
  return (
    <View className="border-line bg-raised mx-3 flex-row items-center rounded-2xl border pr-2 shadow-md">
      <Touchable
        className="min-h-13 flex-1 flex-row items-center gap-3 pl-4"
        onPress={askWhereTo}
      >
        <Icon name="search" />
        <Text tone="faint">{t('plan:picker.anything')}</Text>
      </Touchable>
      <Button
        icon="message-circle"
        label={t('ask')}
        onPress={() => router.navigate('/assistant')}
        variant="plain"
      />
    </View>
  )
}
