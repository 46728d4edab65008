import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

import { ScreenClock } from '@/components/shell/ScreenClock'

// Here as well as above, so that a screen's crash does not unmount an open sheet.
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen'

export const unstable_settings = { anchor: '(tabs)' }

const renderScreen = ({ children }: { children: ReactNode }) => (
  <ScreenClock>{children}</ScreenClock>
)

const ScreenStack = () => (
  <Stack
    screenLayout={renderScreen}
    screenOptions={{ headerShown: false }}
  />
)

export default ScreenStack
