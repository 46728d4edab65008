import type { ReactNode } from 'react'
import { View } from 'react-native'

import { JourneyEnds } from '@/components/plan/JourneyEnds'
import { WhenRow } from '@/components/plan/WhenRow'

export const PlanHead = ({ canLocate, children }: { canLocate: boolean; children?: ReactNode }) => (
  <View className="gap-1 pt-3">
    <JourneyEnds canLocate={canLocate} />
    <WhenRow />
    {children}
  </View>
)
