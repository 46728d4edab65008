import type { TrueSheetNavigationOptions } from '@lodev09/react-native-true-sheet/navigation/expo-router'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useThemeColor } from '@/hooks/useThemeColor'

export const useSheetOptions = (): TrueSheetNavigationOptions => ({
  backgroundColor: useThemeColor('raised'),
  cornerRadius: 24,
  detents: ['auto'],
  grabber: true,
  // `Sheet` pads itself: on Android the library's own inset can be stale, and hide the last button.
  insetAdjustment: 'never',
  scrollableOptions: { keyboardOffset: -useSafeAreaInsets().bottom },
})
