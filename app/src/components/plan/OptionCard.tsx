import type { Itinerary } from '@halfpast/contract/plan'
import { View } from 'react-native'

import { Tag } from '@/components/kit/Tag'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { Caution } from '@/components/plan/Caution'
import { LegBars } from '@/components/plan/LegBars'
import { OptionStatus } from '@/components/plan/OptionStatus'
import type { Axis } from '@/utils/plan/axis'
import type { CardText } from '@/utils/plan/card'

interface Props {
  option: Itinerary
  text: CardText
  axis: Axis
  onPress: () => void
}

export const OptionCard = ({ axis, onPress, option, text }: Props) => (
  <Touchable
    aria-label={text.spoken}
    className="bg-surface gap-1 rounded-2xl px-4 py-3"
    onPress={onPress}
  >
    <View className="flex-row items-start gap-2">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
        <Text
          className="mr-0.5"
          size="heading"
          weight="semibold"
        >
          {text.times}
        </Text>
        {text.day ? (
          <Tag
            label={text.day}
            tone="warn"
          />
        ) : null}
        {text.badge ? <Tag label={text.badge} /> : null}
      </View>
      <Text
        size="heading"
        weight="semibold"
      >
        {text.duration}
      </Text>
    </View>
    <LegBars
      axis={axis}
      option={option}
    />
    <View className="gap-0.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text
          size="detail"
          tone="faint"
        >
          {text.facts}
        </Text>
        <OptionStatus option={option} />
      </View>
      {text.remark ? (
        <Text
          size="detail"
          weight="medium"
        >
          {text.remark}
        </Text>
      ) : null}
      {text.cautions.map((caution) => (
        <Caution
          key={caution}
          text={caution}
        />
      ))}
    </View>
  </Touchable>
)
