import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { CallClock } from '@/components/transit/CallClock'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { useCall } from '@/hooks/useCall'
import type { Call } from '@/utils/calls/call'

interface Props {
  call: Call
  /** In place of the time. */
  countdown?: string | null
  /** Stands beside the number. */
  children?: ReactNode
}

/** It is large already, and must leave room for the rest of its card. */
const LARGEST_SCALE = 1.3

/** The one number of a solid panel, with its status. It is greyed unless it is live. */
export const HeroTime = ({ call, children, countdown }: Props) => {
  const { live } = useCall(call)
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-1">
      <View className="shrink flex-row flex-wrap items-baseline gap-x-2.5">
        <CallClock
          call={call}
          className={cn(!live && 'opacity-75')}
          maxFontSizeMultiplier={LARGEST_SCALE}
          size="hero"
        >
          {countdown}
        </CallClock>
        {children}
      </View>
      <StatusLabel
        call={call}
        onSolid
      />
    </View>
  )
}
