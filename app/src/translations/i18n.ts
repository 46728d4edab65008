// Hermes has no Intl.PluralRules.
import 'intl-pluralrules'
import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'

import { assistant } from '@/translations/assistant'
import { common } from '@/translations/common'
import { groups } from '@/translations/groups'
import { guidance } from '@/translations/guidance'
import { map } from '@/translations/map'
import { plan } from '@/translations/plan'
import { route } from '@/translations/route'
import { saved } from '@/translations/saved'
import { settings } from '@/translations/settings'
import { stop } from '@/translations/stop'
import { trains } from '@/translations/trains'
import { trip } from '@/translations/trip'

const english = {
  common,
  assistant,
  groups,
  guidance,
  map,
  plan,
  route,
  saved,
  settings,
  stop,
  trains,
  trip,
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof english
  }
}

void i18next.use(initReactI18next).init({
  defaultNS: 'common',
  initAsync: false,
  // React Native draws text as text, so escaping would only show as "&amp;".
  interpolation: { escapeValue: false },
  lng: 'en-AU',
  resources: { 'en-AU': english },
})
