import { Sheet } from '@lodev09/react-native-true-sheet/navigation/expo-router'
import { ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'

import { renderMoves } from '@/components/shell/renderMoves'
import { useSignOutDelivery } from '@/hooks/account/useSignOutDelivery'
import { useReminderSync } from '@/hooks/reminders/useReminderSync'
import { useFirstRequests } from '@/hooks/shell/useFirstRequests'
import { useNavigationTheme } from '@/hooks/shell/useNavigationTheme'
import { useQueryWakeUps } from '@/hooks/shell/useQueryWakeUps'
import { useSheetOptions } from '@/hooks/shell/useSheetOptions'

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen'

export const unstable_settings = { anchor: '(screens)' }

const AppLayout = () => {
  const theme = useNavigationTheme()
  const sheetOptions = useSheetOptions()
  useQueryWakeUps()
  useFirstRequests()
  useSignOutDelivery()
  useReminderSync()

  return (
    <ThemeProvider value={theme}>
      <StatusBar />
      <Sheet
        layout={renderMoves}
        screenOptions={sheetOptions}
      >
        <Sheet.Screen name="(screens)" />
      </Sheet>
    </ThemeProvider>
  )
}

export default AppLayout
