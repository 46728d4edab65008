import { View } from 'react-native'

import { OptionList } from '@/components/plan/OptionList'
import { TimeAxis } from '@/components/plan/TimeAxis'
import { useAxis } from '@/hooks/plan/useAxis'
import type { Plan } from '@/hooks/plan/usePlan'
import type { Journey } from '@/utils/plan/journey'

interface Props {
  journey: Journey
  plan: Plan
}

/** A list of options under its time axis. Each card opens Itinerary. */
export const OptionCards = (props: Props) => {
  const { axis, onLayout } = useAxis(props.plan.options)
  return (
    <View className="gap-1.5">
      <TimeAxis axis={axis} />
      <OptionList
        axis={axis}
        onLayout={onLayout}
        {...props}
      />
    </View>
  )
}
