import { BottomTabBarHeightContext } from 'expo-router/js-tabs'
import { use, useEffect, useRef, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Deferred } from '@/components/kit/Deferred'

interface Props {
  header?: ReactNode
  /** Stays at the foot, above the home bar and the keyboard. */
  footer?: ReactNode
  /** An advert's place, below everything else. */
  advert?: ReactNode
  /** False for content that brings its own list or map, and its own gutter. */
  scroll?: boolean
  /** When this changes, the content starts again from its top. */
  scrollKey?: string
  children: ReactNode
}

export const Screen = ({ advert, children, footer, header, scroll = true, scrollKey }: Props) => {
  const { bottom, top } = useSafeAreaInsets()
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined
  const scroller = useRef<ScrollView>(null)
  useEffect(() => {
    if (scrollKey) scroller.current?.scrollTo({ animated: false, y: 0 })
  }, [scrollKey])

  return (
    <View
      className="bg-canvas flex-1"
      style={{ paddingBottom: aboveTabs ? 0 : bottom, paddingTop: top }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1 }}
      >
        {header}
        {scroll ? (
          <ScrollView
            ref={scroller}
            className="flex-1"
            contentContainerClassName="gap-3 px-4 pt-1 pb-6"
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
          >
            <Deferred>{children}</Deferred>
          </ScrollView>
        ) : (
          <View className="flex-1">
            <Deferred>{children}</Deferred>
          </View>
        )}
        {footer ? <View className="gap-2 px-4 pt-2 pb-3">{footer}</View> : null}
        {advert}
      </KeyboardAvoidingView>
    </View>
  )
}
