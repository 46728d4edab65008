import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'

interface Props<Value> {
  label: string
  options: readonly { value: Value; label: string; detail?: string }[]
  value: Value
  onChange: (value: Value) => void
}

export const Segmented = <Value extends string>({
  label,
  onChange,
  options,
  value,
}: Props<Value>) => (
  <View
    aria-label={label}
    className="bg-surface flex-row flex-wrap rounded-xl p-0.5"
    role="radiogroup"
  >
    {options.map((option) => {
      const chosen = option.value === value
      return (
        <Touchable
          key={option.value}
          aria-checked={chosen}
          className={cn(
            'shrink grow items-center justify-center rounded-[10px] p-1',
            chosen && 'bg-chosen shadow-sm',
          )}
          onPress={() => onChange(option.value)}
          role="radio"
        >
          <Text
            className="text-center"
            size="detail"
            tone={chosen ? 'ink' : 'faint'}
            weight="medium"
          >
            {option.label}
          </Text>
          {option.detail ? (
            <Text
              className="text-center"
              size="caption"
              tone="faint"
            >
              {option.detail}
            </Text>
          ) : null}
        </Touchable>
      )
    })}
  </View>
)
