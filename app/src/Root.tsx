import { QueryClientProvider } from '@tanstack/react-query'
import { ExpoRoot } from 'expo-router'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { queryClient } from '@/api/queryClient'
import { Palette } from '@/components/shell/Palette'
import { PlatformContext, type Platform } from '@/platform/platform'
import { routes } from '@/routes'
import '@/atStart'

import '@/global.css'

export const Root = ({ platform }: { platform: Platform }) => (
  <PlatformContext value={platform}>
    <QueryClientProvider client={queryClient}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <Palette>
            <ExpoRoot context={routes} />
          </Palette>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </QueryClientProvider>
  </PlatformContext>
)
