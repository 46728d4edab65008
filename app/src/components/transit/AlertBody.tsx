import type { ServiceAlert } from '@halfpast/contract/live'
import { openURL } from 'expo-linking'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { dayText } from '@/utils/timeText'

export const AlertBody = ({ alert }: { alert: ServiceAlert }) => {
  const { t } = useTranslation()
  return (
    <View>
      {!alert.active && (
        <Text
          size="detail"
          tone="faint"
        >
          {t('alerts.from', { date: dayText(Date.parse(alert.activeFrom)) })}
        </Text>
      )}
      <Text size="detail">{alert.body}</Text>
      {alert.links.map(({ text, url }) => (
        <Touchable
          key={url}
          className="flex-row items-center gap-1.5"
          onPress={() => void openURL(url)}
          role="link"
        >
          <Text
            className="shrink"
            size="detail"
            tone="accent"
            weight="medium"
          >
            {text}
          </Text>
          <Icon
            name="external-link"
            size={14}
            tone="accent"
          />
        </Touchable>
      ))}
    </View>
  )
}
