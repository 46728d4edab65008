import { Redirect, useNavigation } from 'expo-router'
import { useEffect, useRef, useState, type ComponentType } from 'react'

import type { SheetLink } from '@/navigation/defineSheet'

/** Dismisses the sheet, and acts only once it has gone: iOS leaves one that is cut short on screen. */
type CloseSheet = (afterwards?: () => void) => void

export type SheetProps<Question> = Question & { close: CloseSheet }

/** The default export of a route in `app/(sheets)`. Opened by a link, with nothing to ask, it leads to the map. */
export const sheetRoute = <Question extends object>(
  link: SheetLink<Question>,
  Content: ComponentType<SheetProps<NoInfer<Question>>>,
) => {
  const SheetRoute = () => {
    const navigation = useNavigation()
    const [question] = useState(link.question)
    const action = useRef<() => void>(undefined)

    useEffect(() => {
      // A sheet drops its content before its route, so this listener has to outlive the component.
      const stop = navigation.addListener('beforeRemove', () => {
        stop()
        link.forget()
        if (action.current) setTimeout(action.current)
        action.current = undefined
      })
    }, [navigation])

    const close: CloseSheet = (afterwards) => {
      // The rider has dragged it away while its task was running.
      if (!navigation.isFocused()) return afterwards?.()
      action.current = action.current ?? afterwards
      navigation.goBack()
    }

    return question ? (
      <Content
        {...question}
        close={close}
      />
    ) : (
      <Redirect href="/" />
    )
  }
  return SheetRoute
}
