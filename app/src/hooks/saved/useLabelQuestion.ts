import { useState } from 'react'

import type { LabelQuestion } from '@/navigation/saved'

/** What a sheet needs to name a route. What was typed is still there if it is opened again. */
export const useLabelQuestion = (label: string, onSave: (label: string) => void): LabelQuestion => {
  const [typed, setTyped] = useState<string>()
  return {
    initial: typed ?? label,
    onSave: (chosen) => {
      onSave(chosen)
      setTyped(undefined)
    },
    onType: setTyped,
  }
}
