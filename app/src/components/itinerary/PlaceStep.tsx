import type { LegEnd } from '@halfpast/contract/plan'
import { useTranslation } from 'react-i18next'

import { StepRow, type Track } from '@/components/itinerary/StepRow'
import { Text } from '@/components/kit/Text'
import { Caution } from '@/components/plan/Caution'
import { clockOf } from '@/utils/timeText'

interface Props {
  place: LegEnd
  at: string
  /** Shown struck through, when a delay has moved the time. */
  scheduledAt?: string
  cautions?: string[]
  ring: string
  above?: Track
  below?: Track
}

export const PlaceStep = ({ at, cautions = [], place, scheduledAt, ...line }: Props) => {
  const { t } = useTranslation('plan')
  const time = (
    <>
      <Text
        className="tabular-nums"
        weight="semibold"
      >
        {clockOf(at)}
      </Text>
      {scheduledAt ? (
        <Text
          aria-hidden
          className="tabular-nums"
          size="detail"
          struck
          tone="faint"
        >
          {clockOf(scheduledAt)}
        </Text>
      ) : null}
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
