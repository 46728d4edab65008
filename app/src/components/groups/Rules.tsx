import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ContactRow } from '@/components/account/ContactRow'
import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'

const RULES = [
  ['relevant', 'train-front'],
  ['kind', 'heart-handshake'],
  ['private', 'eye-off'],
  ['moderated', 'shield'],
] as const

export const Rules = () => {
  const { t } = useTranslation('groups')
  return (
    <View className="gap-3">
      {RULES.map(([rule, icon]) => (
        <View
          key={rule}
          className="flex-row gap-3"
        >
          <Icon
            name={icon}
            tone="faint"
          />
          <Text className="flex-1">{t(`rules.${rule}`)}</Text>
        </View>
      ))}
      <ContactRow />
    </View>
  )
}
