import type { RideLeg } from '@halfpast/contract/plan'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { StepRow, type Track } from '@/components/itinerary/StepRow'
import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { RoutePill } from '@/components/transit/RoutePill'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { useIsCramped } from '@/hooks/plan/useIsCramped'
import { openTrip } from '@/navigation/transit'
import { statusText } from '@/utils/calls/present'
import { minutesOf } from '@/utils/plan/options'
import { clockOf, durationText } from '@/utils/timeText'

/** A thumb's height, on a line that takes up only its text's. */
const TARGET = '-my-3 flex-row items-center gap-1 py-3'

/** The vehicle, its status, which leads to Trip, and its stops, which unfold. */
export const RideDetails = ({ ride, track }: { ride: RideLeg; track: Track }) => {
  const { t } = useTranslation('plan')
  const [open, setOpen] = useState(false)
  const { departure, from, headsign, route, stopsBetween } = ride

  return (
    <>
      <StepRow below={track}>
        <View className={cn('flex-row items-center gap-x-2 py-0.5', useIsCramped() && 'flex-wrap')}>
          <RoutePill route={route} />
          <Text className="shrink text-sm/tight">{t('itinerary.to', { headsign })}</Text>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Touchable
            aria-expanded={open}
            className={TARGET}
            onPress={() => setOpen(!open)}
          >
            <Text
              size="detail"
              tone="faint"
            >
              {t('itinerary.stops', {
                count: stopsBetween.length + 1,
                duration: durationText(minutesOf(ride)),
              })}
            </Text>
            <Icon
              name={open ? 'chevron-up' : 'chevron-down'}
              size={16}
              tone="faint"
            />
          </Touchable>
          <Touchable
            aria-label={t('itinerary.openTrip', {
              headsign,
              route: route.name,
              status: statusText(departure),
            })}
            className={TARGET}
            onPress={() => openTrip(ride, { from: ride.fromStopId, to: ride.toStopId })}
          >
            <StatusLabel call={departure} />
            <Icon
              name="chevron-right"
              size={16}
              tone="faint"
            />
          </Touchable>
        </View>
        {open && from.code ? (
          <Text
            size="detail"
            tone="faint"
          >
            {t('itinerary.stopCode', { code: from.code })}
          </Text>
        ) : null}
      </StepRow>
      {open &&
        stopsBetween.map(({ at, name }, index) => (
          <StepRow
            key={index}
            below={track}
            time={
              <Text
                className="tabular-nums"
                size="detail"
                tone="faint"
              >
                {clockOf(at)}
              </Text>
            }
          >
            <Text size="detail">{name}</Text>
          </StepRow>
        ))}
    </>
  )
}
