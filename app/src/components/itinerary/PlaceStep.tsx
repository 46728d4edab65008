import type { LegEnd } from '@halfpast/contract/plan'
import type { ReactNode } from 'react'
import { View } from 'react-native'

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
  /** Stands beside the name. */
  children?: ReactNode
}

export const PlaceStep = ({ at, cautions = [], children, place, ...line }: Props) => {
  const time =
    typeof at === 'string' ? (
      <Text
        className="tabular-nums"
        size="detail"
        weight="semibold"
      >
        {clockOf(at)}
      </Text>
    ) : (
      <>
        <CallClock
          call={at}
          className="tabular-nums"
          size="detail"
        />
        <StruckTime
          call={at}
          className="-mb-4 tabular-nums"
          size="caption"
        />
      </>
    )
  return (
    <StepRow
      time={time}
      {...line}
    >
      <View className="flex-row flex-wrap items-start justify-between gap-x-2">
        <Text
          className="shrink text-base/tight"
          weight="medium"
        >
          {place.name}
        </Text>
        {children}
      </View>
      {cautions.map((caution) => (
        <Caution
          key={caution}
          text={caution}
        />
      ))}
    </StepRow>
  )
}
