import { Stack } from 'expo-router'
import type { ReactElement } from 'react'

import { ScreenFrame } from '@/components/shell/ScreenFrame'
import { SWIPE_LISTENERS } from '@/navigation/swipes'

// Here as well as above, so that a screen's crash does not unmount an open sheet.
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen'

export const unstable_settings = { anchor: '(tabs)' }

/** Each tab has a frame of its own. */
const renderScreen = ({ children, route }: { children: ReactElement; route: { name: string } }) =>
  route.name === '(tabs)' ? children : <ScreenFrame>{children}</ScreenFrame>

const ScreenStack = () => (
  <Stack
    screenLayout={renderScreen}
    screenListeners={SWIPE_LISTENERS}
    screenOptions={{ headerShown: false }}
  />
)

export default ScreenStack
