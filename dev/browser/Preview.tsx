import { use } from 'react'

import { apiUrl } from '@/api/client'
import { socketEvents } from '@/api/groupSocket'
import type { Platform } from '@/platform/platform'
import { Root } from '@/Root'

import { PlaceholderAd } from '../phone/PlaceholderAd'
import { BrowserMap } from './BrowserMap'
import { BrowserTimePicker } from './BrowserTimePicker'
import { watchBrowserFixes } from './fixes'
import { loadFonts } from './fonts'
import { browserNotifier } from './notifier'
import { browserPasskeys } from './passkeys'

import './preview.css'
import { browserSecureStorage } from './secureStorage'
import { previewSettings } from './settings'

const platform: Platform = {
  AdSlot: PlaceholderAd,
  // The server's address is known only once the settings have loaded.
  groupEvents: (...subscription) => socketEvents(apiUrl(''))(...subscription),
  MapView: BrowserMap,
  notifier: browserNotifier,
  passkeys: browserPasskeys,
  reportCrash: (error) => reportError(error),
  secureStorage: browserSecureStorage,
  TimePicker: BrowserTimePicker,
  watchFixes: watchBrowserFixes,
}

const loading = Promise.all([previewSettings, loadFonts()])

export const Preview = () => {
  const [{ simulated }] = use(loading)
  return (
    <>
      <Root platform={platform} />
      {simulated && <aside className="simulated-label">Simulated data</aside>}
    </>
  )
}
