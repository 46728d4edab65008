import type { Itinerary } from '@halfpast/contract/plan'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { changePlan } from '@/stores/plan'
import { neighbouringTimes } from '@/utils/plan/options'

export const EarlierLater = ({ options }: { options: Itinerary[] }) => {
  const { t } = useTranslation('plan')
  const times = neighbouringTimes(options)
  if (!times) return null
  return (
    <View className="flex-row gap-2 pt-2">
      <Button
        className="flex-1"
        icon="chevron-up"
        label={t('earlier')}
        onPress={() => changePlan({ when: times.earlier })}
        variant="soft"
      />
      <Button
        className="flex-1"
        icon="chevron-down"
        label={t('later')}
        onPress={() => changePlan({ when: times.later })}
        variant="soft"
      />
    </View>
  )
}
