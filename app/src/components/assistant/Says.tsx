import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import { Text } from '@/components/kit/Text'

/** A sentence of the assistant's. A screen reader says it when it comes, since focus is still on the question box. */
export const Says = ({ children }: { children: string }) => {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children])
  return <Text>{children}</Text>
}
