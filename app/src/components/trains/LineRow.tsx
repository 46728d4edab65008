import { MINUTE_MS } from '@halfpast/contract/time'
import type { LineStatus } from '@halfpast/contract/trains'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { LineColors } from '@/components/transit/LineColors'
import { useOutdated } from '@/hooks/useFreshness'
import { useNow } from '@/hooks/useNow'
import { openLine } from '@/navigation/trains'
import { reasonText, STATE_TONES, trackedText } from '@/utils/trains/lineText'

export const LineRow = ({ line }: { line: LineStatus }) => {
  const { t } = useTranslation('trains')
  const outdated = useOutdated()
  const now = useNow(MINUTE_MS)
  const state = t(`state.${line.state}`)
  const countSaysAll = line.reason.kind === 'none_late' || line.reason.kind === 'untracked'
  const reason = countSaysAll ? null : reasonText(line, now)
  const tracked = trackedText(line)

  return (
    <Touchable
      aria-label={[line.name, state, reason, tracked].filter(Boolean).join(', ')}
      className="flex-row gap-3 py-2.5"
      onPress={() => openLine(line.id)}
    >
      <LineColors color={line.color}>
        <View className="bg-route w-1.5 rounded-full" />
      </LineColors>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="medium">{line.name}</Text>
          <Text
            size="detail"
            tone={outdated ? 'faint' : STATE_TONES[line.state]}
            weight="medium"
          >
            {state}
          </Text>
        </View>
        {reason ? <Text size="detail">{reason}</Text> : null}
        {tracked ? (
          <Text
            size="detail"
            tone="faint"
          >
            {tracked}
          </Text>
        ) : null}
      </View>
      <View className="-ml-1.5 pt-0.5">
        <Icon
          name="chevron-right"
          size={18}
          tone="faint"
        />
      </View>
    </Touchable>
  )
}
