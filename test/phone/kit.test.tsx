import { render, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { Input } from '@/components/kit/Input'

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
