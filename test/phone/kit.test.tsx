import { TrueSheet } from '@lodev09/react-native-true-sheet'
import { render, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { Input } from '@/components/kit/Input'
import { Sheet } from '@/components/kit/Sheet'

test('a sheet that is unmounted while open is dismissed', () => {
  render(
    <Sheet
      open
      title="Edit route"
    />,
  )
  const { dismiss } = screen.UNSAFE_getByType(TrueSheet).instance
  expect(dismiss).not.toHaveBeenCalled()

  screen.unmount()

  expect(dismiss).toHaveBeenCalledTimes(1)
})

test("a field's error is spoken once", () => {
  render(<Input label="Label" />)
  screen.rerender(
    <Input
      error="Give it a label."
      label="Label"
    />,
  )
  screen.rerender(
    <Input
      error="Give it a label."
      label="Label"
      value=" "
    />,
  )

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Give it a label.']])
})
