import fc from 'fast-check'
import { expect, test } from 'vitest'

import { tidyText } from './userText'

test.each([
  ['\n\nLate\r\n \r\n\r\n\r\nagain\n', 'Late\n\nagain'],
  ['Late\n\u3164\n\u2800\n\u200D\n\u2029again', 'Late\n\nagain'],
  ['1\n2\n3\n4\n5\n6\n7\n8\n\n9\u202810', '1\n2\n3\n4\n5\n6\n7\n8 9 10'],
  ['\u2800\n\u200B', ''],
])('%j is tidied to %j', (text, tidy) => expect(tidyText(text)).toBe(tidy))

test('tidy text keeps every letter in at most 8 lines, and stays as it is', () => {
  const unit = fc.constantFrom('a', 'a', ' ', '\n', '\n', '\r', '\u2028', '\u3164', '\u200B')
  const holds = fc.property(fc.string({ unit, size: 'medium' }), (text) => {
    const tidy = tidyText(text)
    expect(tidy.split(/[\n\r\u2028]/).length).toBeLessThanOrEqual(8)
    expect(tidy.match(/a/g)).toEqual(text.match(/a/g))
    expect(tidyText(tidy)).toBe(tidy)
  })
  fc.assert(holds, { seed: 1 })
})
