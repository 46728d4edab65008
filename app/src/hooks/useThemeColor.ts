import { createContext, use } from 'react'

export const COLOR_TOKENS = [
  'canvas',
  'surface',
  'raised',
  'line',
  'ink',
  'faint',
  'accent',
  'good',
  'warn',
  'bad',
] as const

/** The theme's values, by the names of their CSS variables. */
export const PaletteContext = createContext<{ colors: Record<string, string>; isDark: boolean }>({
  colors: {},
  isDark: false,
})

/** A token's value, for what a class name cannot reach: maps, SVG and native props. */
export const useThemeColor = (token: (typeof COLOR_TOKENS)[number]) =>
  String(use(PaletteContext).colors[`--color-${token}`])

export const useIsDark = () => use(PaletteContext).isDark
