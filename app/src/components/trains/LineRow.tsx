import { MINUTE_MS } from '@halfpast/contract/time'
import type { LineStatus } from '@halfpast/contract/trains'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { useNow } from '@/hooks/useNow'
import { useRouteTones } from '@/hooks/useRouteTones'
import { reasonText, STATE_TONES, trackedText } from '@/utils/trains/lineText'
import { openLine } from '@/utils/trains/links'

export const LineRow = ({ line, outdated }: { line: LineStatus; outdated: boolean }) => {
  const { t } = useTranslation('trains')
  const { stroke } = useRouteTones(line.color)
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
      <View
        className="w-1.5 rounded-full"
        style={{ backgroundColor: stroke }}
      />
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
