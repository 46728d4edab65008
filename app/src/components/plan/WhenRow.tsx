import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Icon } from '@/components/kit/Icon'
import { Sheet } from '@/components/kit/Sheet'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { WhenForm } from '@/components/plan/WhenForm'
import { useToday } from '@/hooks/plan/useToday'
import { changePlan, usePlanForm } from '@/stores/plan'
import { NOW } from '@/utils/plan/journey'
import { whenText } from '@/utils/plan/wording'

export const WhenRow = () => {
  const { t } = useTranslation('plan')
  const when = usePlanForm((form) => form.when)
  const today = useToday()
  const [choosing, setChoosing] = useState(false)

  return (
    <View className="flex-row items-center gap-1">
      <Touchable
        className="shrink flex-row items-center gap-2 px-1"
        onPress={() => setChoosing(true)}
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
      <Sheet
        onClose={() => setChoosing(false)}
        open={choosing}
        title={t('when.title')}
      >
        <WhenForm
          initial={when}
          onDone={(chosen) => {
            changePlan({ when: chosen })
            setChoosing(false)
          }}
        />
      </Sheet>
    </View>
  )
}
