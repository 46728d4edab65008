import { argbFromHex, Contrast, lstarFromArgb } from '@material/material-color-utilities'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { routeTones } from './routeTones'

const contrast = (a, b) =>
  Contrast.ratioOfTones(lstarFromArgb(argbFromHex(a)), lstarFromArgb(argbFromHex(b)))
const anyColor = fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`)

test('any feed colour gives readable badges and cards', () => {
  fc.assert(
    fc.property(anyColor, fc.boolean(), (color, dark) => {
      const { fill, onFill, stroke, tint } = routeTones(color, dark)
      expect(contrast(fill, onFill)).toBeGreaterThanOrEqual(4.5)
      expect(contrast(tint, dark ? '#adadb6' : '#5f5f68')).toBeGreaterThanOrEqual(4.5)
      expect(contrast(tint, stroke)).toBeGreaterThanOrEqual(3)
    }),
    { numRuns: 300, seed: 2 },
  )
})
