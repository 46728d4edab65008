import type { Compared } from '@halfpast/contract/comparison'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { Tag } from '@/components/kit/Tag'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { Caution } from '@/components/plan/Caution'
import { LegBars } from '@/components/plan/LegBars'
import { OptionStatus } from '@/components/plan/OptionStatus'
import { useIsCramped } from '@/hooks/plan/useIsCramped'
import { useShared } from '@/hooks/useShared'
import type { Axis } from '@/utils/plan/axis'
import { cardOf, type List } from '@/utils/plan/card'
import type { Option } from '@/utils/plan/options'

interface Props {
  compared: Compared<Option>
  list: List
  axis: Axis
  onPress: () => void
}

const SMALL = 'text-sm/tight'

export const OptionCard = ({ axis, compared, list, onPress }: Props) => {
  const { t } = useTranslation('plan')
  const isCramped = useIsCramped()
  const text = useShared(cardOf(compared, list))
  const { recommended } = text
  const badge = text.badge ? (
    <Tag
      label={text.badge}
      solid={recommended}
    />
  ) : null
  const remark = text.remark ? (
    <Text
      className={cn('shrink', recommended && SMALL)}
      size="caption"
      tone={recommended ? 'accent' : 'faint'}
      weight={recommended ? 'semibold' : 'medium'}
    >
      {text.remark}
    </Text>
  ) : null

  return (
    <Touchable
      aria-label={text.spoken}
      className={cn('-mx-2.5 rounded-2xl px-2.5 py-1.5', recommended && 'bg-accent-soft/70')}
      onPress={onPress}
    >
      {isCramped && <View className="items-start">{badge}</View>}
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text weight="semibold">
          {text.weekday ? (
            <Text
              tone="warn"
              weight="semibold"
            >{`${text.weekday} `}</Text>
          ) : null}
          {text.times}
        </Text>
        {!isCramped && badge}
        <Text
          className="ml-auto"
          weight="semibold"
        >
          {text.duration}
        </Text>
      </View>
      <LegBars
        axis={axis}
        option={compared.option}
      />
      <View className="-mb-px flex-row flex-wrap justify-between gap-x-2">
        <Text
          className="shrink"
          size="detail"
        >
          {text.boarding && (
            <Text
              size="detail"
              weight="semibold"
            >{`${text.boarding.time} `}</Text>
          )}
          {text.boarding?.from ?? t('card.walkAllTheWay')}
        </Text>
        <OptionStatus option={compared.option} />
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text
          className={SMALL}
          tone="faint"
        >
          {text.facts}
        </Text>
        {text.again ? (
          <Text
            className={SMALL}
            tone="faint"
          >
            {text.again}
          </Text>
        ) : (
          remark
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2 pt-px">
        {text.again ? remark : null}
        {text.cautions.map((caution) => (
          <Caution
            key={caution}
            size="caption"
            text={caution}
          />
        ))}
      </View>
    </Touchable>
  )
}
