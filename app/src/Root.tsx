import '@/global.css'
import '@/translations/i18n'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { ExpoRoot } from 'expo-router'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { persistOptions, queryClient } from '@/api/queryClient'
import { PlatformContext, type Platform } from '@/platform/platform'
import { routes } from '@/routes'

export const Root = ({ platform }: { platform: Platform }) => (
  <PlatformContext value={platform}>
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ExpoRoot context={routes} />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </PersistQueryClientProvider>
  </PlatformContext>
)
