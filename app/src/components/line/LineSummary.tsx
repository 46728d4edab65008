import { MINUTE_MS } from '@halfpast/contract/time'
import type { LineStatus } from '@halfpast/contract/trains'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/kit/Card'
import { Text } from '@/components/kit/Text'
import { LineColors } from '@/components/transit/LineColors'
import { useOutdated } from '@/hooks/useFreshness'
import { useNow } from '@/hooks/useNow'
import { reasonText, STATE_TONES, trackedText } from '@/utils/trains/lineText'

export const LineSummary = ({ line }: { line: LineStatus }) => {
  const { t } = useTranslation('trains')
  const outdated = useOutdated()
  const now = useNow(MINUTE_MS)

  return (
    <LineColors color={line.color}>
      <Card
        className="gap-0.5 py-3"
        role="status"
      >
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text
            size="heading"
            tone={outdated ? 'faint' : STATE_TONES[line.state]}
            weight="semibold"
          >
            {t(`state.${line.state}`)}
          </Text>
          <Text
            size="detail"
            tone="faint"
          >
            {trackedText(line)}
          </Text>
        </View>
        <Text>{reasonText(line, now)}</Text>
        {line.cause ? (
          <Text
            numberOfLines={2}
            size="detail"
            tone="faint"
          >
            {line.cause}
          </Text>
        ) : null}
      </Card>
    </LineColors>
  )
}
