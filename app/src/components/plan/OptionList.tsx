import { Fragment } from 'react'
import { View, type ViewProps } from 'react-native'
import { cn } from 'tailwind-variants'

import { OptionCard } from '@/components/plan/OptionCard'
import type { Plan } from '@/hooks/plan/usePlan'
import { useDistanceText } from '@/hooks/useDistanceText'
import { useNow } from '@/hooks/useNow'
import { openItinerary } from '@/navigation/plan'
import type { Axis } from '@/utils/plan/axis'
import type { Journey } from '@/utils/plan/journey'

interface Props extends ViewProps {
  journey: Journey
  plan: Plan
  axis: Axis
}

export const OptionList = ({ axis, journey, plan: { list, options }, ...view }: Props) => {
  const context = {
    distanceText: useDistanceText(),
    journey,
    nowMs: useNow(),
    options,
  }
  return (
    <View {...view}>
      {list.map((compared, rank) => (
        // Keyed by rank: redrawing five cards in place is quicker than mounting new ones.
        <Fragment key={rank}>
          <OptionCard
            axis={axis}
            compared={compared}
            list={context}
            onPress={() => openItinerary(journey, options, compared.option.id)}
          />
          <View
            className={cn(
              'h-px',
              !compared.recommended && !list[rank + 1]?.recommended && 'bg-line',
            )}
          />
        </Fragment>
      ))}
    </View>
  )
}
