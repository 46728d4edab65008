import type { TripReply, TripStop } from '@halfpast/contract/live'
import { HOUR_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/kit/Text'
import { HeroTime } from '@/components/trains/HeroTime'
import { SolidPanel } from '@/components/trains/SolidPanel'
import { StruckTime } from '@/components/transit/CallClock'
import { useClock } from '@/hooks/useNow'
import { dayText } from '@/utils/timeText'
import { arrivalAt } from '@/utils/trip/arrival'
import { stopName } from '@/utils/trip/tripText'

const NAME_THE_DAY_FROM_MS = 4 * HOUR_MS

/** The one number of the screen. */
export const Arrival = ({ stop, trip }: { trip: TripReply; stop: TripStop }) => {
  const { t } = useTranslation('trip')
  const dueMs = Date.parse(stop.scheduledArrivalAt)
  const day = useClock((now) =>
    Math.abs(dueMs - now) > NAME_THE_DAY_FROM_MS ? dayText(dueMs) : null,
  )
  const { call, tense } = arrivalAt(stop)

  return (
    <SolidPanel
      accessible
      className="mx-4 mb-1 rounded-2xl pt-3 pb-1.5"
      color={trip.route.color}
    >
      <Text
        maxFontSizeMultiplier={1.4}
        weight="medium"
      >
        {t(tense, { stop: stopName(trip, stop) })}
      </Text>
      <HeroTime call={call}>
        <StruckTime
          call={call}
          size="heading"
        />
        {day ? <Text weight="medium">{day}</Text> : null}
      </HeroTime>
    </SolidPanel>
  )
}
