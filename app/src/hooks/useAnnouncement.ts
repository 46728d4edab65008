import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a screen reader say a text when it comes or changes. On a phone, no role does that. */
export const useAnnouncement = (text: string | null) => {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
