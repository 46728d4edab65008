import { useCSSVariable, useUniwind } from 'uniwind'

type ColorToken =
  | 'canvas'
  | 'surface'
  | 'raised'
  | 'line'
  | 'ink'
  | 'faint'
  | 'accent'
  | 'accent-soft'
  | 'route'
  | 'good'
  | 'warn'
  | 'bad'

/** A token's value, for what a class name cannot reach: maps, SVG and native props. */
export const useThemeColor = (token: ColorToken) => String(useCSSVariable(`--color-${token}`))

export const useIsDark = () => useUniwind().theme === 'dark'
