import { use, type ReactNode } from 'react'
import { ScopedVariables } from 'uniwind'

import { useRouteTones } from '@/hooks/useRouteTones'
import { PaletteContext } from '@/hooks/useThemeColor'

interface Props {
  /** A line's or route's colour as the feed gives it. */
  color: string
  /** The full colour with text that is readable on it, in place of a pale tint. */
  solid?: boolean
  children: ReactNode
}

/** Gives the theme a line's colours inside it: `surface` is its ground, and `route` is drawn on that. */
export const LineColors = ({ children, color, solid }: Props) => {
  const { colors, isDark } = use(PaletteContext)
  const { fill, onFill, stroke, tint } = useRouteTones(color)
  const variables: Record<`--${string}`, string> = solid
    ? {
        '--color-accent': onFill,
        '--color-faint': onFill,
        '--color-ink': onFill,
        '--color-route': onFill,
        '--color-surface': fill,
      }
    : { '--color-route': stroke, '--color-surface': tint }

  return (
    <ScopedVariables variables={variables}>
      <PaletteContext value={{ colors: { ...colors, ...variables }, isDark }}>
        {children}
      </PaletteContext>
    </ScopedVariables>
  )
}
