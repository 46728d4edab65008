import { cp, readFile, symlink } from 'node:fs/promises'
import { join } from 'node:path'

import { beforeAll, expect, test } from 'vitest'

import { APP, expo, ROOT, temporaryFolder } from './expo'

const folder = join(await temporaryFolder(), 'app')
const read = (path) => readFile(join(folder, path), 'utf8')
const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]).toSorted((a, b) => a.localeCompare(b))
const plistArray = (text, key) =>
  captures(text.split(`<key>${key}</key>`)[1].split('</array>')[0], /<string>(.*?)</g)

beforeAll(async () => {
  for (const path of ['app.config.ts', 'package.json', 'src/assets']) {
    await cp(join(APP, path), join(folder, path), { recursive: true })
  }
  await symlink(join(ROOT, 'node_modules'), join(folder, '../node_modules'))
  await expo(folder, ['prebuild', '--no-install'])
})

test('iOS asks only for location while in use, and may check reminders in the background', async () => {
  const plist = await read('ios/Halfpast/Info.plist')

  expect(captures(plist, /<key>(\w+)UsageDescription</g)).toEqual([
    'NSLocalNetwork',
    'NSLocationWhenInUse',
  ])
  // Expo adds the first wherever its development client is installed, and takes it out of a release.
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
