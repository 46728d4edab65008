import type { Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { cn } from 'tailwind-variants'

import { Text } from '@/components/kit/Text'
import { useThemeColor } from '@/hooks/useThemeColor'

interface Props extends TextInputProps {
  label: string
  /** Leaves the label to screen readers, for a search or chat box. */
  labelHidden?: boolean
  error?: string | null
  hint?: string
  ref?: Ref<TextInput>
}

export const Input = ({ className, error, hint, label, labelHidden, ...props }: Props) => (
  <View className={cn('gap-1.5', className)}>
    {!labelHidden && (
      <Text
        aria-hidden
        size="detail"
        weight="medium"
      >
        {label}
      </Text>
    )}
    <TextInput
      aria-label={label}
      className={cn(
        'bg-surface font-regular text-ink min-h-12 rounded-xl border px-3.5 py-3 text-[16px] web:outline-none',
        error ? 'border-bad' : 'border-line focus:border-accent',
        props.multiline && 'max-h-40 web:resize-none web:field-sizing-content',
      )}
      placeholderTextColor={useThemeColor('faint')}
      {...props}
    />
    {error ? (
      <Text
        role="alert"
        size="detail"
        tone="bad"
      >
        {error}
      </Text>
    ) : null}
    {hint && !error ? (
      <Text
        size="detail"
        tone="faint"
      >
        {hint}
      </Text>
    ) : null}
  </View>
)
