import { parseReplySchema } from '@halfpast/contract/assistant'
import { parseQuestion } from '@halfpast/server/assistant/parse'
import fc from 'fast-check'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'

import { startStack } from '../support/stack'
import { misreadBy, QUESTIONS } from './questions'

const FRIDAY_AFTERNOON = '2027-04-02T14:43:10+10:30'

let stack
beforeAll(async () => {
  stack = await startStack({ at: FRIDAY_AFTERNOON })
})
afterAll(() => stack.close())

const parse = (text, at = FRIDAY_AFTERNOON) =>
  parseQuestion(stack.context.places, { text }, Date.parse(at))

test('grammar alone reads 95% of the questions, on a network that knows few of their places', () => {
  expect(misreadBy(parse).length / QUESTIONS.length).toBeLessThan(0.05)
})

test.each([
  ['by 9 tomorrow', 'by 2027-04-03T09:00:00+10:30'],
  ['tomorrow, arriving at 5', 'by 2027-04-03T17:00:00+10:30'],
  ['by 7 tonight', 'by 2027-04-02T19:00:00+10:30'],
  ['at 6', '2027-04-02T18:00:00+10:30'],
  ['at 8.15 a.m.', '2027-04-03T08:15:00+10:30'],
  ['at 0530', '2027-04-03T05:30:00+10:30'],
  ['at 530pm', '2027-04-02T17:30:00+10:30'],
  ['around 4ish', '2027-04-02T16:00:00+10:30'],
  ['at half past 3', '2027-04-02T15:30:00+10:30'],
  ['at quarter to 5', '2027-04-02T16:45:00+10:30'],
  ['by nine', 'by 2027-04-02T21:00:00+10:30'],
  ['in 20 mins', '2027-04-02T15:03:10+10:30'],
  ['in half an hour', '2027-04-02T15:13:10+10:30'],
  ['at midnight', '2027-04-03T00:00:00+10:30'],
  ['at 1am tonight', '2027-04-03T01:00:00+10:30'],
  ['at 1 tonight', '2027-04-03T01:00:00+10:30'],
  ['at 12:30 tonight', '2027-04-03T00:30:00+10:30'],
  ['at 2 on monday night', '2027-04-06T02:00:00+09:30'],
  ['by 12.15 tomorrow arvo', 'by 2027-04-03T12:15:00+10:30'],
  ['tomorrow afternoon at 12', '2027-04-03T12:00:00+10:30'],
  ['at 12:30 in the morning', '2027-04-03T00:30:00+10:30'],
  ['at 20 past 3', '2027-04-02T15:20:00+10:30'],
  ['by ten to nine tomorrow', 'by 2027-04-03T08:50:00+10:30'],
  ['at twenty-five past 6pm', '2027-04-02T18:25:00+10:30'],
  ['at 5 mins to 1 on monday', '2027-04-05T12:55:00+09:30'],
  ['tmrw arvo', '2027-04-03T14:00:00+10:30'],
  ['on the last tram', 'by 2027-04-03T04:00:00+10:30'],
  ['on the first bus tomorrow', '2027-04-03T04:00:00+10:30'],
  ['on friday at 8am', '2027-04-09T08:00:00+09:30'],
  // The clocks go back that morning.
  ['on sunday at 10am', '2027-04-04T10:00:00+09:30'],
  ['on 6 april at noon', '2027-04-06T12:00:00+09:30'],
  ['now', 'now'],
  ['today', 'now'],
  ['this arvo', 'now'],
  ['from 9 Sun Street', 'now'],
])('"to glenelg %s" means %s', (words, meant) => {
  const { parsed, time } = parse(`to glenelg ${words}`)
  expect(time ? `${time.arriveBy ? 'by ' : ''}${time.at}` : 'now').toBe(meant)
  expect(parsed.destination).toBe('glenelg')
})

test.each(['10', '10pm', '22:00'])('"at %s to" an address is a time and a place', (time) => {
  expect(parse(`leave at ${time} to 9 Wattle Street`)).toMatchObject({
    time: { at: '2027-04-02T22:00:00+10:30' },
    parsed: { destination: '9 wattle street' },
  })
})

test('"tomorrow" is Adelaide\'s, while it is still yesterday in Greenwich', () => {
  expect(parse('to glenelg at 8am tomorrow', '2027-03-02T06:00:00+10:30').time.at).toBe(
    '2027-03-03T08:00:00+10:30',
  )
})

test('a clear place has one candidate, an ambiguous one several, and an unknown one none', async () => {
  const { candidates } = await stack.post('/assistant/parse', { text: 'TTP to Jetty Rd' })
  expect(candidates.origin.map(({ name }) => name)).toEqual(['Tea Tree Plaza'])
  expect(candidates.destination.map(({ detail }) => detail)).toEqual(['Glenelg', 'Brighton'])
  expect(parse('to the hospital').candidates.destination).toHaveLength(3)
  expect(parse('to glenelg polo club')).toMatchObject({
    parsed: { destination: 'glenelg polo club' },
    candidates: { destination: [] },
  })
})

test('a reply holds the AssistantQuery', async () => {
  expect(await stack.post('/assistant/parse', { text: 'Bus to Glenelg' })).toMatchObject({
    text: 'Bus to Glenelg',
    parsed: { origin: '', destination: 'glenelg', modeFilter: 'bus' },
    createdAt: FRIDAY_AFTERNOON,
  })
})

test('a question over 500 characters is refused', async () => {
  const { error } = await stack.post('/assistant/parse', { text: 'a'.repeat(501) })
  expect(error.message).toContain('Keep the question to 500 characters.')
})

test.each([
  ['places', (n) => `to glen${n}`, 'search', 12],
  ['routes', (n) => `bus ${100 + n}`, 'routesNamedBy', 5],
])('a long question that lists %s costs only a few look-ups', (_, phrase, lookUp, most) => {
  const { places } = stack.context
  const counted = vi.fn(places[lookUp])
  const text = Array.from({ length: 50 }, (_, n) => phrase(n)).join(' ')
  parseQuestion({ ...places, [lookUp]: counted }, { text }, Date.parse(FRIDAY_AFTERNOON))
  expect(counted).toHaveBeenCalled()
  expect(counted.mock.calls.length).toBeLessThanOrEqual(most)
})

test('any text gets a well-formed reply', () => {
  const words = [...new Set(QUESTIONS.flatMap(({ text }) => text.split(' ')))]
  const awkward = 'at|by|in|24:00|99|31/2|30 feb|9999 years|0|12|ago|<b>|_|~|constructor'.split('|')
  const jumble = fc
    .array(fc.oneof(fc.constantFrom(...words), fc.constantFrom(...awkward)))
    .map((some) => some.join(' '))
  const property = fc.property(fc.oneof(jumble, fc.string({ unit: 'binary' })), (text) => {
    expect(parseReplySchema.safeParse(parse(text)).error).toBeUndefined()
  })
  fc.assert(property, { seed: 6, numRuns: 2000 })
})
