import { Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'

import { useReminderSync } from '@/hooks/reminders/useReminderSync'
import { useAppFonts } from '@/hooks/shell/useAppFonts'
import { useNavigationTheme } from '@/hooks/shell/useNavigationTheme'
import { useQueryWakeUps } from '@/hooks/shell/useQueryWakeUps'

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen'

export const unstable_settings = { anchor: '(tabs)' }

const AppLayout = () => {
  const theme = useNavigationTheme()
  const fontsReady = useAppFonts()
  useQueryWakeUps()
  useReminderSync(fontsReady)

  if (!fontsReady) return null
  return (
    <ThemeProvider value={theme}>
      <StatusBar />
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  )
}

export default AppLayout
