import type { LegEnd } from '@halfpast/contract/plan'
import { useTranslation } from 'react-i18next'

import { StepRow, type Track } from '@/components/itinerary/StepRow'
import { Text } from '@/components/kit/Text'
import { Caution } from '@/components/plan/Caution'
import { CallClock, StruckTime } from '@/components/transit/CallClock'
import type { Call } from '@/utils/calls/call'
import { clockOf } from '@/utils/timeText'

interface Props {
  place: LegEnd
  /** A ride's call, or the instant at which a walk starts or ends. */
  at: Call | string
  cautions?: string[]
  ring: string
  above?: Track
  below?: Track
}

export const PlaceStep = ({ at, cautions = [], place, ...line }: Props) => {
  const { t } = useTranslation('plan')
  const time =
    typeof at === 'string' ? (
      <Text
        className="tabular-nums"
        weight="semibold"
      >
        {clockOf(at)}
      </Text>
    ) : (
      <>
        <CallClock
          call={at}
          className="tabular-nums"
        />
        <StruckTime
          call={at}
          className="tabular-nums"
        />
      </>
    )
  return (
    <StepRow
      time={time}
      {...line}
    >
      <Text weight="semibold">{place.name}</Text>
      {place.code ? (
        <Text
          size="detail"
          tone="faint"
        >
          {t('itinerary.stopCode', { code: place.code })}
        </Text>
      ) : null}
      {cautions.map((caution) => (
        <Caution
          key={caution}
          text={caution}
        />
      ))}
    </StepRow>
  )
}
