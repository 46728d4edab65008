import type { Followed } from '@halfpast/contract/follow'
import { shownParts } from '@halfpast/contract/walk'
import { Fragment } from 'react'
import { View } from 'react-native'

import { FootStep } from '@/components/itinerary/FootStep'
import { LeaveTag } from '@/components/itinerary/LeaveTag'
import { PlaceStep } from '@/components/itinerary/PlaceStep'
import { RideSteps } from '@/components/itinerary/RideSteps'
import { useThemeColor } from '@/hooks/useThemeColor'
import { usePreferences } from '@/stores/preferences'
import { SHOWN_WALK } from '@/utils/distanceText'

export const Steps = ({ option }: { option: Followed }) => {
  const { arriveAt, legs } = option
  const leaveTag = <LeaveTag option={option} />
  const ink = useThemeColor('ink')
  const units = usePreferences((preferences) => preferences.units)
  const meters = shownParts(
    legs.map((leg) => (leg.kind === 'walk' ? leg.meters : 0)),
    SHOWN_WALK[units],
  )
  return (
    <View className="pb-1">
      {legs.map((leg, index) => {
        const after = legs[index + 1]
        const next = after?.kind === 'walk' ? undefined : after
        const onward = { arriveAt, isFirst: index === 0, next, readyAt: leg.endAt }
        return leg.kind === 'walk' ? (
          <Fragment key={index}>
            {index === 0 && (
              <PlaceStep
                at={leg.startAt}
                below="dotted"
                place={leg.from}
                ring={ink}
              >
                {leaveTag}
              </PlaceStep>
            )}
            <FootStep
              walk={{ ...leg, meters: meters[index] ?? 0 }}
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
            >
              {index === 0 && leaveTag}
            </RideSteps>
            {next && <FootStep {...onward} />}
          </Fragment>
        )
      })}
    </View>
  )
}
