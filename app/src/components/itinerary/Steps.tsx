import type { Itinerary } from '@halfpast/contract/plan'
import { Fragment } from 'react'
import { View } from 'react-native'

import { FootStep } from '@/components/itinerary/FootStep'
import { PlaceStep } from '@/components/itinerary/PlaceStep'
import { RideSteps } from '@/components/itinerary/RideSteps'
import { useThemeColor } from '@/hooks/useThemeColor'

export const Steps = ({ option: { arriveAt, legs } }: { option: Itinerary }) => {
  const ink = useThemeColor('ink')
  return (
    <View>
      {legs.map((leg, index) => {
        const after = legs[index + 1]
        const next = after?.kind === 'walk' ? undefined : after
        const onward = { arriveAt, next, readyAt: leg.endAt }
        return leg.kind === 'walk' ? (
          <Fragment key={index}>
            {index === 0 && (
              <PlaceStep
                at={leg.startAt}
                below="dotted"
                place={leg.from}
                ring={ink}
              />
            )}
            <FootStep
              walk={leg}
              {...onward}
            />
            {!after && (
              <PlaceStep
                above="dotted"
                at={leg.endAt}
                place={leg.to}
                ring={ink}
              />
            )}
          </Fragment>
        ) : (
          <Fragment key={index}>
            <RideSteps
              above={index > 0 ? 'dotted' : undefined}
              below={after && 'dotted'}
              ride={leg}
            />
            {next && <FootStep {...onward} />}
          </Fragment>
        )
      })}
    </View>
  )
}
