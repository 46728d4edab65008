import { ExpoRoot } from 'expo-router'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { Palette } from '@/components/shell/Palette'
import { routes } from '@/routes'

const Routes = () => <ExpoRoot context={routes} />

export const Navigator = () => (
  <GestureHandlerRootView>
    <KeyboardProvider>
      <Palette>
        <Routes />
      </Palette>
    </KeyboardProvider>
  </GestureHandlerRootView>
)
