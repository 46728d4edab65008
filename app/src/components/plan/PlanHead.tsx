import { View, type ViewProps } from 'react-native'

import { JourneyEnds } from '@/components/plan/JourneyEnds'
import { WhenRow } from '@/components/plan/WhenRow'

export const PlanHead = ({ canLocate, children, onLayout }: ViewProps & { canLocate: boolean }) => (
  <View
    className="gap-1 pt-3"
    onLayout={onLayout}
  >
    <JourneyEnds canLocate={canLocate} />
    <WhenRow />
    {children}
  </View>
)
