import { DarkTheme, DefaultTheme, type Theme } from 'expo-router'

import { useIsDark, useThemeColor } from '@/hooks/useThemeColor'

export const useNavigationTheme = (): Theme => {
  const stock = useIsDark() ? DarkTheme : DefaultTheme
  return { ...stock, colors: { ...stock.colors, background: useThemeColor('canvas') } }
}
