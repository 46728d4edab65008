import { z } from 'zod'

import { createPersistedStore } from '@/stores/persisted'
import { unitsSchema, type Units } from '@/utils/distanceText'

export const usePreferences = createPersistedStore({
  name: 'preferences',
  schema: z.object({
    voice: z.boolean().default(true),
    units: unitsSchema.default('metric'),
    hasSeenAlarmSettings: z.boolean().default(false),
  }),
})

export const setVoice = (voice: boolean) =>
  usePreferences.change((preferences) => {
    preferences.voice = voice
  })

export const setUnits = (units: Units) =>
  usePreferences.change((preferences) => {
    preferences.units = units
  })

export const noteAlarmSettingsSeen = () =>
  usePreferences.change((preferences) => {
    preferences.hasSeenAlarmSettings = true
  })
