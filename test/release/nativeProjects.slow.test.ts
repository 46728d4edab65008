import { cp, readdir, readFile, symlink } from 'node:fs/promises'
import { join } from 'node:path'

import { beforeAll, expect, test } from 'vitest'

import { APP, expo, ROOT, temporaryFolder } from './expo'

const DSN = { EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.org/1' }
const SENTRY = { ...DSN, SENTRY_AUTH_TOKEN: 'token', SENTRY_ORG: 'org', SENTRY_PROJECT: 'project' }

const folder = join(await temporaryFolder(), 'app')
const devProject = join(folder, '../dev/phone')
const read = (path) => readFile(join(folder, path), 'utf8')
const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]).toSorted((a, b) => a.localeCompare(b))
const plistArray = (text, key) =>
  captures(text.split(`<key>${key}</key>`)[1].split('</array>')[0], /<string>(.*?)</g)

beforeAll(async () => {
  for (const path of ['app.config.ts', 'package.json', 'plugins', 'src/assets']) {
    await cp(join(APP, path), join(folder, path), { recursive: true })
  }
  for (const path of ['app.config.ts', 'package.json']) {
    await cp(join(ROOT, 'dev/phone', path), join(devProject, path))
  }
  await symlink(join(ROOT, 'node_modules'), join(folder, '../node_modules'))
  await expo(folder, ['prebuild', '--no-install'], DSN)
})

test('iOS starts the app in a scene', async () => {
  expect(await read('ios/Halfpast/Info.plist')).toMatch(
    /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
  )
  const appDelegate = await read('ios/Halfpast/AppDelegate.swift')
  expect(appDelegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider')
  expect(appDelegate).not.toContain('startReactNative')
})

test('iOS explains what its libraries can read, asks for no location in the background, and may check reminders there', async () => {
  const plist = await read('ios/Halfpast/Info.plist')

  expect(captures(plist, /<key>(\w+)UsageDescription</g)).toEqual([
    'NSFaceID',
    'NSLocalNetwork',
    'NSLocationWhenInUse',
    'NSMotion',
  ])
  expect(plist).toContain('Halfpast never asks for or reads your motion')
  // Expo adds the second wherever its development client is installed, and takes it out of a release.
  expect(await read('ios/Halfpast.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys for Release',
  )
  expect(plistArray(plist, 'UIBackgroundModes')).toEqual(['fetch', 'processing'])
  expect(plistArray(plist, 'BGTaskSchedulerPermittedIdentifiers')).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ])
  expect(plistArray(plist, 'CFBundleURLSchemes')).toContain('halfpast')
})

test("iOS shares passkeys with the server's domain", async () => {
  const entitlements = await read('ios/Halfpast/Halfpast.entitlements')

  expect(plistArray(entitlements, 'com.apple.developer.associated-domains')).toEqual([
    'webcredentials:halfpast.example.org',
  ])
})

test('every font that the theme names is built into the app', async () => {
  const families = captures(
    await readFile(join(APP, 'src/global.css'), 'utf8'),
    /--font-\w+: '(.+)'/g,
  )
  const application = await read('android/app/src/main/java/au/halfpast/app/MainApplication.kt')

  expect(families).toHaveLength(3)
  expect(captures(application, /addCustomFont\(this, "(.+)"/g)).toEqual(families)
  expect(await readdir(join(folder, 'android/app/src/main/res/font'))).toHaveLength(
    2 * families.length,
  )
  expect(plistArray(await read('ios/Halfpast/Info.plist'), 'UIAppFonts')).toEqual([
    'Inter_400Regular.ttf',
    'Inter_500Medium.ttf',
    'Inter_600SemiBold.ttf',
  ])
})

test('iOS lets reminders through a Focus', async () => {
  expect(await read('ios/Halfpast/Halfpast.entitlements')).toMatch(
    /<key>com.apple.developer.usernotifications.time-sensitive<\/key>\s*<true\/>/,
  )
})

test('Android asks for no more than it needs, and keeps saved routes out of backups', async () => {
  const manifest = await read('android/app/src/main/AndroidManifest.xml')

  expect(
    captures(manifest, /<uses-permission android:name="android.permission.(\w+)"\/>/g),
  ).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ])
  expect(manifest).toContain('android:allowBackup="false"')
  expect(manifest).toContain('android:scheme="halfpast"')
  expect(manifest).toContain('@drawable/notification_icon')
  expect(await read('android/app/build.gradle')).toContain("applicationId 'au.halfpast.app'")
  expect(await read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64')
})

test("an Android release takes the owner's key, after the template has set its own", async () => {
  const [, afterTemplate] = (await read('android/app/build.gradle')).split('minifyEnabled')
  const [script] = captures(afterTemplate, /^apply from: '(.*releaseSigning.gradle)'$/gm)

  expect(await read(join('android/app', script))).toContain(
    'android.buildTypes.release.signingConfig = ownersKey',
  )
})

test('a Sentry DSN alone adds no upload to the build, and all of its settings do', async () => {
  expect(await read('android/app/build.gradle')).not.toMatch(/sentry/i)
  expect(await read('ios/Halfpast.xcodeproj/project.pbxproj')).not.toMatch(/sentry/i)

  const { stdout } = await expo(folder, ['config', '--json'], SENTRY)
  expect(JSON.parse(stdout).plugins).toContain('@sentry/react-native/expo')
})

test('the development build needs no entitlement, key or Sentry, and may use plain HTTP', async () => {
  await expo(devProject, ['prebuild', '--no-install'], {
    ...SENTRY,
    DEV_APP_ID: 'org.example.halfpast',
    EXPO_PUBLIC_API_URL: 'http://127.0.0.1:3000',
  })
  const readDev = (path) => readFile(join(devProject, path), 'utf8')
  const [xcode, plist] = [
    await readDev('ios/Halfpast.xcodeproj/project.pbxproj'),
    await readDev('ios/Halfpast/Info.plist'),
  ]

  expect(await readDev('ios/Halfpast/Halfpast.entitlements')).not.toContain('<key>')
  expect(xcode).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org.example.halfpast/)
  expect(xcode + (await readDev('android/app/build.gradle'))).not.toMatch(/sentry|releaseSigning/i)
  expect(plist).toContain('EXExpoAppSceneDelegate')
  expect(plist).toMatch(/<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/)
  expect(await readDev('android/app/src/debug/AndroidManifest.xml')).toContain(
    'android:usesCleartextTraffic="true"',
  )
})

test.each([
  ['EXPO_PUBLIC_API_URL', ''],
  ['EXPO_PUBLIC_MAPBOX_TOKEN', ''],
  ['EXPO_PUBLIC_MAPBOX_TOKEN', 'sk.secret'],
])('a build is refused when %s is "%s"', async (name, value) => {
  await expect(expo(folder, ['export'], { [name]: value })).rejects.toThrow(
    new RegExp(`Halfpast cannot be built yet[^]*Set it to[^]*${name}`),
  )
})

test('a release is refused a server address that phones would block', async () => {
  await expect(
    expo(folder, ['export'], { EXPO_PUBLIC_API_URL: 'http://halfpast.example.org' }),
  ).rejects.toThrow('must start with https://')
})
