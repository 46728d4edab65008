import { useTrueSheetNavigation } from '@lodev09/react-native-true-sheet/navigation/expo-router'
import { useEffect, useRef, type ReactNode, type RefObject } from 'react'
import { ScrollView, useWindowDimensions, type TextInput } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Heading } from '@/components/kit/Heading'

interface Props {
  title: string
  /** Focused once the sheet has landed. With `autoFocus`, Android can leave the sheet behind the keyboard. */
  field?: RefObject<TextInput | null>
  children: ReactNode
}

const GUTTER = 16

/** The frame of a route in `app/(sheets)`. */
export const Sheet = ({ children, field, title }: Props) => {
  const navigation = useTrueSheetNavigation()
  const scroller = useRef<ScrollView>(null)
  const { height } = useWindowDimensions()
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    navigation.setOptions({ accessibilityOptions: { paneTitle: title }, scrollableRef: scroller })
  }, [navigation, title])

  useEffect(
    () => navigation.addListener('sheetDidPresent', () => field?.current?.focus()),
    [field, navigation],
  )

  return (
    <ScrollView
      ref={scroller}
      contentContainerClassName="gap-3 px-4 pt-8"
      contentContainerStyle={{ paddingBottom: bottom + GUTTER }}
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
      style={{ maxHeight: height * 0.85 }}
    >
      <Heading>{title}</Heading>
      {children}
    </ScrollView>
  )
}
