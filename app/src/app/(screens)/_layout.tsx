import { Stack } from 'expo-router'

// Here as well as above, so that a screen's crash does not unmount an open sheet.
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen'

export const unstable_settings = { anchor: '(tabs)' }

const ScreenStack = () => <Stack screenOptions={{ headerShown: false }} />

export default ScreenStack
