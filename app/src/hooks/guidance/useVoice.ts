import { speak, stop } from 'expo-speech'
import { useEffect, useRef } from 'react'
import { Platform } from 'react-native'

import { usePreferences } from '@/stores/preferences'
import type { Cue } from '@/utils/guidance/cue'
import { speakable } from '@/utils/guidance/speakable'

/**
 * On Android expo-speech takes a language with no region, and uses the phone's own for any other.
 * So a phone in English keeps its accent, and the rest are asked for plain English.
 */
const speechLanguage = () => {
  if (Platform.OS !== 'android') return 'en-AU'
  return new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('en') ? undefined : 'en'
}

/** Says each line once. A line that comes up while the voice is off is never said. */
export const useVoice = (lines: Cue['speech']) => {
  const voice = usePreferences((preferences) => preferences.voice)
  const said = useRef(new Set<string>())

  useEffect(() => {
    for (const { id, text } of lines) {
      // Its own audio session lets iOS speak over music, and with the ringer off.
      if (voice && !said.current.has(id))
        speak(speakable(text), { language: speechLanguage(), useApplicationAudioSession: false })
      said.current.add(id)
    }
  }, [lines, voice])

  useEffect(() => (voice ? () => void stop() : undefined), [voice])
}
