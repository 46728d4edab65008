import type { Itinerary } from '@halfpast/contract/plan'
import { View, type ViewProps } from 'react-native'

import { OptionCard } from '@/components/plan/OptionCard'
import { useDistanceText } from '@/hooks/useDistanceText'
import { useNow } from '@/hooks/useNow'
import { openItinerary } from '@/navigation/plan'
import type { Axis } from '@/utils/plan/axis'
import { cardOf } from '@/utils/plan/card'
import type { Journey } from '@/utils/plan/journey'

interface Props extends ViewProps {
  journey: Journey
  options: Itinerary[]
  axis: Axis
}

export const OptionList = ({ axis, journey, options, ...view }: Props) => {
  const list = { distanceText: useDistanceText(), journey, nowMs: useNow(), options }
  return (
    <View
      className="gap-2"
      {...view}
    >
      {options.map((option, rank) => (
        // Keyed by rank: redrawing five cards in place is quicker than mounting new ones.
        <OptionCard
          key={rank}
          axis={axis}
          onPress={() => openItinerary(journey, options, option.id)}
          option={option}
          text={cardOf(option, list)}
        />
      ))}
    </View>
  )
}
