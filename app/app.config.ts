import type { ExpoConfig } from 'expo/config'
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins'
import { z } from 'zod'

const APP_ID = 'au.halfpast.app'
const JACARANDA = '#6B4FD0'

const NEEDS_TOKEN = 'Set it to a public Mapbox access token, which starts with "pk."'

const settingsSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url({
    protocol: /^https?$/,
    error: "Set it to the server's address, such as https://halfpast.example.org",
  }),
  // A secret token ("sk.") would be readable in every copy of the app.
  EXPO_PUBLIC_MAPBOX_TOKEN: z.string(NEEDS_TOKEN).startsWith('pk.', NEEDS_TOKEN),
})

/** Sentry's build step uploads source maps, and fails without any one of these. */
const SENTRY_UPLOAD = [
  'EXPO_PUBLIC_SENTRY_DSN',
  'SENTRY_ORG',
  'SENTRY_PROJECT',
  'SENTRY_AUTH_TOKEN',
]

const readSettings = () => {
  const { data, error } = settingsSchema.safeParse(process.env)
  if (error) throw new Error(`Halfpast cannot be built yet.\n${z.prettifyError(error)}`)
  return data
}

/** Android's default of 6 MB is too little for the timetables of many saved routes. */
const withRoomToSave: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB'
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: '64' },
    ]
    return gradle
  })

/** iOS takes these names from the files, and Android has to be told them. */
const FACES = Object.entries({ Regular: 400, Medium: 500, SemiBold: 600 }).map(
  ([face, weight]) => ({
    fontFamily: `Inter-${face}`,
    path: `@expo-google-fonts/inter/${weight}${face}/Inter_${weight}${face}.ttf`,
    weight,
  }),
)

/** Built into the app, so that no start waits for them. */
const EMBEDDED_FONTS = {
  android: {
    fonts: FACES.map(({ fontFamily, ...file }) => ({ fontDefinitions: [file], fontFamily })),
  },
  ios: { fonts: FACES.map(({ path }) => path) },
}

/** What every build shares. `assets` leads from the Expo project's root to app/src/assets. */
export const halfpastConfig = (assets: string, appId: string): ExpoConfig => {
  readSettings()

  return withRoomToSave({
    name: 'Halfpast',
    slug: 'halfpast',
    scheme: 'halfpast',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: JACARANDA,
    icon: `${assets}/icon.png`,
    ios: {
      bundleIdentifier: appId,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      adaptiveIcon: {
        backgroundColor: JACARANDA,
        foregroundImage: `${assets}/adaptiveIcon.png`,
        monochromeImage: `${assets}/adaptiveIcon.png`,
      },
      // Saved routes give away home and work, and are promised to stay on the phone.
      allowBackup: false,
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-font', EMBEDDED_FONTS],
      'expo-background-task',
      '@rnmapbox/maps',
      '@react-native-community/datetimepicker',
      // Built with Xcode 27, an app with no scene life cycle is stopped at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      // The passkey library asks about Face ID before each prompt.
      [
        'expo-secure-store',
        { faceIDPermission: 'Halfpast uses Face ID only to sign you in with a passkey.' },
      ],
      ['expo-notifications', { color: JACARANDA, icon: `${assets}/notificationIcon.png` }],
      [
        'expo-splash-screen',
        { backgroundColor: JACARANDA, image: `${assets}/splash.png`, imageWidth: 180 },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Halfpast uses your location to show nearby stops, plan from where you are and guide your walks. It is sent to our server to answer you, and never stored there.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // The library links Core Motion, so the App Store refuses an upload without this text.
          motionUsagePermission:
            'Halfpast never asks for or reads your motion and fitness activity. The library that it uses for your location is able to.',
        },
      ],
    ],
    experiments: { reactCompiler: true, typedRoutes: true },
  })
}

export default (): ExpoConfig => {
  const { hostname, protocol } = new URL(readSettings().EXPO_PUBLIC_API_URL)
  if (protocol !== 'https:') {
    throw new Error(
      'EXPO_PUBLIC_API_URL must start with https://, since phones block plain HTTP in a release.',
    )
  }
  const { ios, plugins = [], ...config } = halfpastConfig('./src/assets', APP_ID)

  return {
    ...config,
    // A free Apple team can sign neither, so only a release asks for them.
    ios: {
      ...ios,
      associatedDomains: [`webcredentials:${hostname}`],
      // Lets reminders through a Focus.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    plugins: [
      ...plugins,
      './plugins/withReleaseSigning',
      ...(SENTRY_UPLOAD.every((name) => process.env[name]) ? ['@sentry/react-native/expo'] : []),
    ],
  }
}
