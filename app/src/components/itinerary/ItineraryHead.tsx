import type { Itinerary } from '@halfpast/contract/plan'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/kit/IconButton'
import { Text } from '@/components/kit/Text'
import { LegStrip } from '@/components/plan/LegStrip'
import { timesText } from '@/utils/plan/wording'
import { durationText } from '@/utils/timeText'

interface Props {
  option: Itinerary
  shownAt: number
  count: number
  onTurn: (index: number) => void
}

export const ItineraryHead = ({ count, onTurn, option, shownAt }: Props) => {
  const { t } = useTranslation('plan')
  return (
    <View className="border-line mx-4 gap-1.5 border-b pb-2.5">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2.5">
          <Text
            role="heading"
            size="heading"
            weight="semibold"
          >
            {timesText(option)}
          </Text>
          <Text
            tone="faint"
            weight="medium"
          >
            {durationText(option.durationMin)}
          </Text>
        </View>
        {count > 1 && (
          <View className="-my-2.5 -mr-3 flex-row items-center">
            <IconButton
              disabled={shownAt === 0}
              icon="chevron-left"
              label={t('itinerary.previous')}
              onPress={() => onTurn(shownAt - 1)}
            />
            <Text
              aria-live="polite"
              className="-mx-1 tabular-nums"
              maxFontSizeMultiplier={1.3}
              size="detail"
              tone="faint"
            >
              {t('itinerary.position', { count, number: shownAt + 1 })}
            </Text>
            <IconButton
              disabled={shownAt === count - 1}
              icon="chevron-right"
              label={t('itinerary.next')}
              onPress={() => onTurn(shownAt + 1)}
            />
          </View>
        )}
      </View>
      <LegStrip legs={option.legs} />
    </View>
  )
}
