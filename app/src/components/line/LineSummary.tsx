import type { LineStatus } from '@halfpast/contract/lineStatus'
import { MINUTE_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/kit/Card'
import { Text } from '@/components/kit/Text'
import { LineStripe } from '@/components/trains/LineStripe'
import { useOutdated } from '@/hooks/useFreshness'
import { useNow } from '@/hooks/useNow'
import { reasonText, stateText, stateTone, troubleTexts } from '@/utils/trains/lineText'

export const LineSummary = ({ line }: { line: LineStatus }) => {
  const { t } = useTranslation('trains')
  const outdated = useOutdated()
  const now = useNow(MINUTE_MS)
  const { cause, running, tracked } = line
  const troubles = troubleTexts(line, now)

  return (
    <Card
      className="flex-row gap-3 px-3 py-3"
      role="status"
    >
      <LineStripe color={line.color} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text
            size="heading"
            tone={stateTone(line, outdated)}
            weight="semibold"
          >
            {stateText(line, now)}
          </Text>
          <Text
            size="detail"
            tone="faint"
          >
            {running > 0 ? t('tracked', { running, tracked }) : null}
          </Text>
        </View>
        <Text>{troubles.join('\n') || reasonText(line, now)}</Text>
        {cause ? (
          <Text
            numberOfLines={2}
            size="detail"
            tone="faint"
          >
            {cause}
          </Text>
        ) : null}
      </View>
    </Card>
  )
}
