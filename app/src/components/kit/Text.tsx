import { Text as NativeText, type TextProps } from 'react-native'
import { tv, type VariantProps } from 'tailwind-variants'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { LARGEST_TEXT_SCALE } from '@/hooks/useTextScale'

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

const AnnouncedText = (props: TextProps) => {
  useAnnouncement(typeof props.children === 'string' ? props.children : null)

  return <NativeText {...props} />
}

type Props = TextProps & Variants & { 'aria-live'?: 'polite' }

export const Text = ({ className, size, struck, tone, weight, ...props }: Props) => {
  const Base = props.role === 'alert' || props['aria-live'] ? AnnouncedText : NativeText

  return (
    <Base
      className={text({ className, size, struck, tone, weight })}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...props}
    />
  )
}
