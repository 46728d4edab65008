import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { useToday } from '@/hooks/plan/useToday'
import { whenSheet } from '@/navigation/plan'
import { changePlan, usePlanForm } from '@/stores/plan'
import { NOW } from '@/utils/plan/journey'
import { whenText } from '@/utils/plan/wording'

export const WhenRow = () => {
  const { t } = useTranslation('plan')
  const when = usePlanForm((form) => form.when)
  const today = useToday()

  return (
    <View className="flex-row items-center gap-1">
      <Touchable
        className="shrink flex-row items-center gap-2 px-1"
        onPress={() =>
          whenSheet.open({ initial: when, onChoose: (chosen) => changePlan({ when: chosen }) })
        }
      >
        <Icon
          name="clock"
          size={18}
        />
        <Text
          className="shrink"
          weight="medium"
        >
          {whenText(when, today)}
        </Text>
        <Icon
          name="chevron-down"
          size={16}
        />
      </Touchable>
      {when.kind === 'now' ? (
        <Button
          icon="message-circle"
          label={t('ask')}
          onPress={() => router.push('/assistant')}
          variant="plain"
          className="ml-auto"
        />
      ) : (
        <Button
          className="ml-auto"
          label={t('when.reset')}
          onPress={() => changePlan({ when: NOW })}
          variant="plain"
        />
      )}
    </View>
  )
}
