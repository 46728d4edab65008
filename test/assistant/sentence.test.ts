import { compareOptions } from '@halfpast/contract/comparison'
import { clockTime } from '@halfpast/contract/time'
import { afterAll, beforeAll, expect, test } from 'vitest'

import '@/translations/i18n'
import { comparisonText } from '@/utils/assistant/comparisonText'

import { startStack } from '../support/stack'

let stack
beforeAll(async () => {
  stack = await startStack()
})
afterAll(() => stack.close())

const find = async (text) => (await stack.post('/places/search', { text })).places[0]
const arrivalOf = ({ arriveAt }) => clockTime(Date.parse(arriveAt))

test.each([
  ['glenelg', 'modbury'],
  ['elizabeth', 'adelaide oval'],
  ['port adelaide', 'norwood'],
  ['mawson lakes', 'airport'],
])(
  "from %s to %s, the sentence has Plan's recommended option and its best of each mode",
  async (from, to) => {
    const journey = {
      origin: await find(from),
      destination: await find(to),
      priority: 'fastest',
      modeFilter: 'both',
    }
    const reply = await stack.post('/plan', journey)
    const sentence = comparisonText(reply, journey, {
      distanceText: String,
      nowMs: stack.clock.now(),
    })

    const cards = compareOptions([...reply.itineraries, ...reply.alternatives], {
      ...journey,
      arriveBy: false,
    })
    expect(sentence.match(/\d\d:\d\d/)[0]).toBe(
      arrivalOf(cards.find(({ recommended }) => recommended).option),
    )
    expect(sentence).toMatch(
      new RegExp(`fastest way is [a-z ]+: you arrive at ${arrivalOf(reply.itineraries[0])}`),
    )
    for (const modeFilter of ['bus', 'train']) {
      const [best] = (await stack.post('/plan', { ...journey, modeFilter })).itineraries
      const said = [
        ...sentence.matchAll(new RegExp(`by ${modeFilter}:? you arrive at (\\d\\d:\\d\\d)`, 'g')),
      ]
      expect(said.map(([, time]) => time).toSorted((a, b) => a.localeCompare(b))[0]).toBe(
        best && arrivalOf(best),
      )
    }
  },
)
