import { speak, stop } from 'expo-speech'
import { useEffect, useRef } from 'react'

import { usePreferences } from '@/stores/preferences'
import type { Cue } from '@/utils/guidance/cue'
import { speakable } from '@/utils/guidance/speakable'

/** Says each line once. A line that comes up while the voice is off is never said. */
export const useVoice = (lines: Cue['speech']) => {
  const voice = usePreferences((preferences) => preferences.voice)
  const said = useRef(new Set<string>())

  useEffect(() => {
    for (const { id, text } of lines) {
      // Its own audio session lets iOS speak over music, and with the ringer off.
      if (voice && !said.current.has(id))
        speak(speakable(text), { language: 'en-AU', useApplicationAudioSession: false })
      said.current.add(id)
    }
  }, [lines, voice])

  useEffect(() => (voice ? () => void stop() : undefined), [voice])
}
