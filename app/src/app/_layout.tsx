import { Sheet } from '@lodev09/react-native-true-sheet/navigation/expo-router'
import { ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'

import { renderInSlices } from '@/components/shell/renderInSlices'
import { useSignOutDelivery } from '@/hooks/account/useSignOutDelivery'
import { useReminderSync } from '@/hooks/reminders/useReminderSync'
import { useNavigationTheme } from '@/hooks/shell/useNavigationTheme'
import { useQueryWakeUps } from '@/hooks/shell/useQueryWakeUps'
import { useSheetOptions } from '@/hooks/shell/useSheetOptions'

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen'

export const unstable_settings = { anchor: '(screens)' }

const AppLayout = () => {
  const theme = useNavigationTheme()
  const sheetOptions = useSheetOptions()
  useQueryWakeUps()
  useSignOutDelivery()
  useReminderSync()

  return (
    <ThemeProvider value={theme}>
      <StatusBar />
      <Sheet
        layout={renderInSlices}
        screenOptions={sheetOptions}
      >
        <Sheet.Screen name="(screens)" />
      </Sheet>
    </ThemeProvider>
  )
}

export default AppLayout
