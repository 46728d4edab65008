import type { ComponentProps } from 'react'

import { Text } from '@/components/kit/Text'
import { useCall } from '@/hooks/useCall'
import type { Call } from '@/utils/calls/call'

type Props = ComponentProps<typeof Text> & { call: Call }

/** A call's time, or `children` in its place: grey unless it is live, and struck through if cancelled. */
export const CallClock = ({ call, children, ...text }: Props) => {
  const { cancelled, time, timeTone } = useCall(call)
  return (
    <Text
      struck={cancelled}
      tone={timeTone}
      weight="semibold"
      {...text}
    >
      {children ?? time}
    </Text>
  )
}

/** The timetable's time struck through, for a call that is late or early. */
export const StruckTime = ({ call, ...text }: Props) => {
  const { was } = useCall(call)
  return was ? (
    <Text
      aria-hidden
      size="detail"
      struck
      tone="faint"
      {...text}
    >
      {was}
    </Text>
  ) : null
}
