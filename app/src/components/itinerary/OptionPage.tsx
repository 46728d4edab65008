import { adelaideDate } from '@halfpast/contract/time'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Steps } from '@/components/itinerary/Steps'
import { Banner } from '@/components/kit/Banner'
import { Divider } from '@/components/kit/Divider'
import { Tag } from '@/components/kit/Tag'
import { Text } from '@/components/kit/Text'
import { LiveBanner } from '@/components/transit/LiveBanner'
import type { FollowedOption } from '@/hooks/itinerary/useFollowedOptions'
import { useDistanceText } from '@/hooks/useDistanceText'
import { useNow } from '@/hooks/useNow'
import { leaveText, timesText } from '@/utils/plan/card'
import { departMs } from '@/utils/plan/options'
import { dayName, factsText, spanText } from '@/utils/plan/wording'

type Props = Omit<FollowedOption, 'outdated'> & { onReplan: () => void; children: ReactNode }

export const OptionPage = ({ children, onReplan, option, problem }: Props) => {
  const { t } = useTranslation('plan')
  const distanceText = useDistanceText()
  const nowMs = useNow()
  const [date, today] = [adelaideDate(departMs(option)), adelaideDate(nowMs)]
  const when = leaveText(option, nowMs) ?? (date === today ? null : dayName(date, today))

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2.5 px-4 pb-4"
      tabIndex={0}
    >
      <View className="gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text
            className="text-[22px]/7"
            role="heading"
            weight="semibold"
          >
            {timesText(option)}
          </Text>
          <Text
            className="text-[22px]/7"
            weight="semibold"
          >
            {spanText(option.departAt, option.arriveAt)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            size="detail"
            tone="faint"
          >
            {factsText(option, distanceText)}
          </Text>
          {when && !problem ? <Tag label={when} /> : null}
        </View>
      </View>
      {problem ? (
        <Banner
          action={{ label: t('itinerary.otherOptions'), onPress: onReplan }}
          icon="circle-alert"
          text={t(`itinerary.problems.${problem}`)}
          tone="bad"
        />
      ) : (
        <Divider />
      )}
      <LiveBanner />
      <Steps option={option} />
      {children}
    </ScrollView>
  )
}
