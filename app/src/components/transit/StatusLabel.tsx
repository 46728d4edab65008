import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { useOutdated } from '@/hooks/useFreshness'
import type { CallStatus } from '@/utils/calls/call'
import { presentStatus } from '@/utils/calls/present'

interface Props {
  call: CallStatus
  /** On a line's solid colour, green, amber and red need a ground of their own. */
  onSolid?: boolean
}

/** A status in words and colour, flagged when it is live. */
export const StatusLabel = ({ call, onSolid }: Props) => {
  const { live, statusTone, statusWords } = presentStatus(call, useOutdated())

  return (
    <View
      className={cn(
        'flex-row items-center gap-1',
        onSolid && statusTone !== 'faint' && 'bg-canvas rounded-lg px-2 py-0.5',
      )}
    >
      {live && (
        <Icon
          name="rss"
          size={13}
          tone={statusTone}
        />
      )}
      <Text
        size="detail"
        tone={statusTone}
        weight="medium"
      >
        {statusWords}
      </Text>
    </View>
  )
}
