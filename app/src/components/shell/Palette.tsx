import type { ReactNode } from 'react'
import { useCSSVariable, useUniwind } from 'uniwind'

import { COLOR_TOKENS, PaletteContext } from '@/hooks/useThemeColor'

const VARIABLES = COLOR_TOKENS.map((token) => `--color-${token}`)

/** Reads the theme once, where each icon would otherwise look it up and watch it for itself. */
export const Palette = ({ children }: { children: ReactNode }) => {
  const values = useCSSVariable(VARIABLES)
  const colors = Object.fromEntries(VARIABLES.map((name, index) => [name, String(values[index])]))
  const isDark = useUniwind().theme === 'dark'

  return <PaletteContext value={{ colors, isDark }}>{children}</PaletteContext>
}
