import { Text as NativeText, type TextProps } from 'react-native'
import { tv, type VariantProps } from 'tailwind-variants'

const text = tv({
  defaultVariants: { size: 'body', tone: 'ink', weight: 'regular' },
  variants: {
    size: {
      body: 'text-base/snug',
      caption: 'text-xs',
      detail: 'text-sm',
      heading: 'text-lg/snug',
      hero: 'text-[40px]/[48px]',
      title: 'text-[28px]/[36px]',
    },
    struck: { true: 'line-through' },
    tone: {
      accent: 'text-accent',
      bad: 'text-bad',
      canvas: 'text-canvas',
      faint: 'text-faint',
      good: 'text-good',
      ink: 'text-ink',
      warn: 'text-warn',
    },
    weight: { medium: 'font-strong', regular: 'font-regular', semibold: 'font-heavy' },
  },
})

type Variants = VariantProps<typeof text>
export type Tone = NonNullable<Variants['tone']>

export const Text = ({ className, size, struck, tone, weight, ...props }: TextProps & Variants) => (
  <NativeText
    className={text({ className, size, struck, tone, weight })}
    maxFontSizeMultiplier={2}
    {...props}
  />
)
