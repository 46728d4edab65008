import { expect, test } from 'vitest'

import { keepsEveryRoute } from './keepsEveryRoute'

/** "stop:1" is the route "stop" with the key 1. */
const routesOf = (text) =>
  text.match(/\S+/g)?.map((each) => ({ name: each.split(':')[0], key: each.split(':')[1] })) ?? []
const stateOf = (text) => {
  const [screens, sheets = ''] = text.split('|')
  return {
    routes: [{ name: 'screens', state: { routes: routesOf(screens) } }, ...routesOf(sheets)],
  }
}

test.each([
  ['tabs:1', 'tabs:1 stop:2', true],
  ['tabs:1', 'tabs:1 | when:2', true],
  ['tabs stop', 'tabs:1 stop:2 trip:3', true],
  ['tabs stop', 'tabs:1', false],
  ['tabs:1 stop:2 stop:3', 'tabs:1 stop:2', false],
  ['tabs:1 itinerary:2', 'tabs:1 itinerary:3', false],
  ['tabs:1 | when:2', 'tabs:1 stop:3', false],
])('from "%s" to "%s", nothing closes: %s', (before, after, keeps) => {
  expect(keepsEveryRoute(stateOf(before), stateOf(after))).toBe(keeps)
})
