import type { RideLeg } from '@halfpast/contract/plan'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { PlaceStep } from '@/components/itinerary/PlaceStep'
import { StepRow, type Track } from '@/components/itinerary/StepRow'
import { StopsBetween } from '@/components/itinerary/StopsBetween'
import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { LineColors } from '@/components/transit/LineColors'
import { RoutePill } from '@/components/transit/RoutePill'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { useRouteTones } from '@/hooks/useRouteTones'
import { openTrip } from '@/navigation/transit'
import { statusText } from '@/utils/calls/present'

interface Props {
  ride: RideLeg
  above?: Track
  below?: Track
}

export const RideSteps = ({ above, below, ride }: Props) => {
  const { t } = useTranslation('plan')
  const { departure, headsign, route } = ride
  const { stroke } = useRouteTones(route.color)
  const track = { color: stroke }
  const warningsAt = (stop: string) =>
    ride.warnings.filter(({ stopId }) => stopId === stop).map(({ header }) => header)

  return (
    <>
      <PlaceStep
        above={above}
        at={departure}
        below={track}
        cautions={warningsAt(ride.fromStopId)}
        place={ride.from}
        ring={stroke}
      />
      <StepRow below={track}>
        <LineColors color={route.color}>
          <Touchable
            aria-label={t('itinerary.openTrip', {
              headsign,
              route: route.name,
              status: statusText(departure),
            })}
            className="bg-surface flex-row items-center gap-1 rounded-xl p-2.5"
            onPress={() => openTrip(ride, { from: ride.fromStopId, to: ride.toStopId })}
          >
            <View className="flex-1 gap-1.5">
              <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
                <RoutePill route={route} />
                <Text
                  className="shrink"
                  weight="medium"
                >
                  {t('itinerary.to', { headsign })}
                </Text>
              </View>
              <StatusLabel call={departure} />
            </View>
            <Icon
              name="chevron-right"
              size={18}
              tone="faint"
            />
          </Touchable>
        </LineColors>
      </StepRow>
      <StopsBetween
        ride={ride}
        track={track}
      />
      <PlaceStep
        above={track}
        at={ride.arrival}
        below={below}
        cautions={warningsAt(ride.toStopId)}
        place={ride.to}
        ring={stroke}
      />
    </>
  )
}
