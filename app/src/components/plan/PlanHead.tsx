import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { JourneyEnds } from '@/components/plan/JourneyEnds'
import { WhenChip } from '@/components/plan/WhenChip'

/** The question: where, when, and beside that its `children`. */
export const PlanHead = ({ canLocate, children }: { canLocate: boolean; children?: ReactNode }) => {
  const { t } = useTranslation('plan')
  return (
    <View className="gap-1.5 pt-1.5">
      <View className="flex-row gap-1.5">
        <JourneyEnds canLocate={canLocate} />
        <Button
          icon="message-circle"
          label={t('ask')}
          onPress={() => router.navigate('/assistant')}
          stacked
          variant="soft"
        />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <WhenChip />
        {children}
      </View>
    </View>
  )
}
