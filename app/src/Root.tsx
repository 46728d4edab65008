import { QueryClientProvider } from '@tanstack/react-query'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { queryClient } from '@/api/queryClient'
import { PlatformContext, type Platform } from '@/platform/platform'
import { routes } from '@/routes'

import '@/global.css'
import '@/translations/i18n'

// It would end at the first view, which is blank until the fonts have loaded.
void preventAutoHideAsync()

export const Root = ({ platform }: { platform: Platform }) => (
  <PlatformContext value={platform}>
    <QueryClientProvider client={queryClient}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ExpoRoot context={routes} />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </QueryClientProvider>
  </PlatformContext>
)
