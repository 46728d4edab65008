import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { LegStrip } from '@/components/plan/LegStrip'
import { NoTrip } from '@/components/saved/NoTrip'
import { Freshness } from '@/components/transit/Freshness'
import { LiveScope } from '@/components/transit/LiveScope'
import { StatusLabel } from '@/components/transit/StatusLabel'
import type { ComingTrips } from '@/hooks/saved/useComingTrips'
import { useNow } from '@/hooks/useNow'
import { presentCall } from '@/utils/calls/present'
import { ridesOf } from '@/utils/plan/options'
import { tripWords } from '@/utils/saved/routeText'
import type { DirectedRoute } from '@/utils/saved/savedRoute'
import { clockOf } from '@/utils/timeText'

/** It is large already, and must leave room for the rest of its card. */
const LARGEST_SCALE = 1.3

/** With more, one line has no room for the walks. */
const RIDES_BESIDE_WALKS = 2

/** When to leave for a saved route, what to take from where, and when it arrives. */
export const TripSummary = ({ coming, route }: { coming: ComingTrips; route: DirectedRoute }) => {
  const { t } = useTranslation('saved')
  const now = useNow()
  const { later, lead, search, stamp } = coming
  if (!lead)
    return (
      <NoTrip
        route={route}
        search={search}
      />
    )

  const words = tripWords(lead, later, now)
  const rides = ridesOf(lead)
  const [ride] = rides
  // The timetable's own time needs no stamp while the first reply is on its way.
  const isStamped = stamp.outdated && (stamp.hasFailed || ride?.departure.status !== 'scheduled')

  return (
    <LiveScope query={stamp}>
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-end justify-between gap-x-3">
          <View>
            <Text
              size="detail"
              tone="faint"
            >
              {words.leaveLabel}
            </Text>
            <Text
              className="-my-0.5"
              maxFontSizeMultiplier={LARGEST_SCALE}
              size="hero"
              tone={ride && presentCall(ride.departure, stamp.outdated).timeTone}
              weight="semibold"
            >
              {words.leave}
            </Text>
          </View>
          <View className="items-end pb-1">
            <Text
              size="detail"
              tone="faint"
            >
              {t('trip.arrive')}
            </Text>
            <Text
              size="heading"
              weight="semibold"
            >
              {words.arrive}
            </Text>
          </View>
        </View>
        <View
          aria-label={words.rides}
          role="img"
        >
          <LegStrip legs={rides.length > RIDES_BESIDE_WALKS ? rides : lead.legs} />
        </View>
        {ride && (
          <>
            <Text size="detail">
              <Text
                size="detail"
                weight="semibold"
              >
                {clockOf(ride.startAt)}
              </Text>{' '}
              {t('routes.from', { stop: ride.from.name })}
            </Text>
            {words.warning ? (
              <Text
                numberOfLines={2}
                size="detail"
                tone="warn"
              >
                {words.warning}
              </Text>
            ) : null}
            <View className="flex-row-reverse flex-wrap items-center justify-between gap-x-3 gap-y-1">
              {isStamped ? <Freshness /> : <StatusLabel call={ride.departure} />}
              {words.later ? (
                <Text
                  className="grow"
                  size="detail"
                  tone="faint"
                >
                  {words.later}
                </Text>
              ) : null}
            </View>
          </>
        )}
      </View>
    </LiveScope>
  )
}
