import { router, type Href } from 'expo-router'
import { Keyboard } from 'react-native'

/**
 * A route in `app/(sheets)` and what it asks. The question stays out of the address, which could hold
 * no callback and would give away where riders go.
 */
export const defineSheet = <Question extends object>(path: Href) => {
  let asked: Question | null = null
  return {
    forget: () => {
      asked = null
    },
    open: (question: Question) => {
      asked = question
      Keyboard.dismiss()
      router.navigate(path)
    },
    question: () => asked,
  }
}

export type SheetLink<Question extends object> = ReturnType<typeof defineSheet<Question>>
