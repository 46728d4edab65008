import '@rnmapbox/maps/setup-jest'
import 'react-native-gesture-handler/jestSetup'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
require('react-native').NativeModules.TrueSheetModule = { dismissByRef: async () => {} }
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)

// Only Metro has `require.context`, and the compiled theme.
jest.mock('@/routes', () => {
  const files = require('node:fs').readdirSync('app/src/app', { recursive: true })
  const keys = () => files.filter((file) => file.endsWith('.tsx')).map((file) => `./${file}`)
  return { routes: Object.assign((key) => require(`../../app/src/app/${key}`), { keys }) }
})
jest.mock('uniwind', () => ({
  ScopedVariables: ({ children }) => children,
  useCSSVariable: (names) => names.map(() => '#888888'),
  useUniwind: () => ({ theme: 'light' }),
}))
jest.mock('react-native-passkeys', () => ({ isSupported: () => true }))

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `halfpast://${path}`,
}))

jest.mock('expo-location', () => {
  const fix = {
    coords: { accuracy: 5, latitude: -34.9285, longitude: 138.6 },
    timestamp: Date.now(),
  }
  const watching = { remove: () => {} }
  return {
    ...jest.requireActual('expo-location'),
    getCurrentPositionAsync: jest.fn(async () => fix),
    getForegroundPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
    watchHeadingAsync: async () => watching,
    watchPositionAsync: async (_, onFix) => {
      onFix(fix)
      return watching
    },
  }
})

// jest-expo's generated mocks make these two synchronous calls return promises.
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove: () => {} }),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}))
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  clearLastNotificationResponse: () => {},
  getLastNotificationResponse: jest.fn(() => null),
}))

// jest-expo's mocks are generated on iOS, which has no notification channels.
Object.assign(require('expo-modules-core').NativeModulesProxy, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
})

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')
