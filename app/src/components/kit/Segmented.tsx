import { View } from 'react-native'
import { tv } from 'tailwind-variants'

import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'

const segment = tv({
  slots: {
    detail: 'text-faint text-center',
    frame: 'shrink grow items-center justify-center rounded-[10px] p-1',
    words: 'text-faint text-center',
  },
  variants: { chosen: { true: { frame: 'bg-chosen shadow-sm', words: 'text-ink' } } },
})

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
      const { detail, frame, words } = segment({ chosen })
      return (
        <Touchable
          key={option.value}
          aria-checked={chosen}
          className={frame()}
          onPress={() => onChange(option.value)}
          role="radio"
        >
          <Text
            className={words()}
            size="detail"
            weight="medium"
          >
            {option.label}
          </Text>
          {option.detail ? (
            <Text
              className={detail()}
              size="caption"
            >
              {option.detail}
            </Text>
          ) : null}
        </Touchable>
      )
    })}
  </View>
)
