import { prioritySchema } from '@halfpast/contract/plan'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { changePlan, usePlanForm } from '@/stores/plan'

export const PriorityChoice = () => {
  const { t } = useTranslation('plan')
  const chosen = usePlanForm((form) => form.priority)
  return (
    <View
      aria-label={t('priorities.label')}
      className="border-line flex-row border-b"
      role="radiogroup"
    >
      {prioritySchema.options.map((priority) => (
        <Touchable
          key={priority}
          aria-checked={priority === chosen}
          className={cn(
            '-mb-px min-w-20 shrink grow justify-center border-b-[3px] px-1 pt-1',
            priority === chosen ? 'border-accent' : 'border-transparent',
          )}
          onPress={() => changePlan({ priority })}
          role="radio"
        >
          <Text
            className="text-center text-sm/tight"
            maxFontSizeMultiplier={1.4}
            tone={priority === chosen ? 'accent' : 'faint'}
            weight="medium"
          >
            {t(`priorities.${priority}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}
