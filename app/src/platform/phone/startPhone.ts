import Mapbox from '@rnmapbox/maps'
import { captureException, init } from '@sentry/react-native'

import { apiUrl, connectApi } from '@/api/client'
import { socketEvents } from '@/api/groupSocket'
import '@/atStart'
import { startBackgroundCheck } from '@/platform/phone/backgroundCheck'
import { crashReportOptions } from '@/platform/phone/crashReportOptions'
import { watchPhoneFixes } from '@/platform/phone/fixes'
import { MapboxView } from '@/platform/phone/MapboxView'
import { phoneNotifier } from '@/platform/phone/notifier'
import { phonePasskeys } from '@/platform/phone/passkeys'
import { PhoneTimePicker } from '@/platform/phone/PhoneTimePicker'
import { phoneSecureStorage } from '@/platform/phone/secureStorage'
import type { Platform } from '@/platform/platform'

/** Starts the phone's services. `app.config.ts` has already refused a build without the settings. */
export const startPhone = (extras?: Pick<Platform, 'AdSlot' | 'pushGateway'>): Platform => {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN
  if (dsn) init({ ...crashReportOptions, dsn })

  connectApi(process.env.EXPO_PUBLIC_API_URL ?? '')
  void Mapbox.setAccessToken(process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '')

  const platform = {
    groupEvents: socketEvents(apiUrl('')),
    MapView: MapboxView,
    notifier: phoneNotifier,
    passkeys: phonePasskeys,
    reportCrash: captureException,
    secureStorage: phoneSecureStorage,
    TimePicker: PhoneTimePicker,
    watchFixes: watchPhoneFixes,
    ...extras,
  }
  startBackgroundCheck(platform)
  return platform
}
