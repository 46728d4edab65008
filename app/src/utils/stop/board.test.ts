import type { DeparturesReply } from '@halfpast/contract/live'
import type { RouteBadge } from '@halfpast/contract/network'
import { expect, test } from 'vitest'

import { narrowed } from '@/utils/stop/board'

const board = {
  departures: [{ route: { name: 'Belair' } }],
  substitute: { closures: [{ lines: ['Gawler'] }] },
} as DeparturesReply
const narrowedTo = (name: string) => narrowed(board, { route: { name } as RouteBadge })

test("a board narrowed on the phone keeps its line's closure, and no other's", () => {
  expect(narrowedTo('Gawler')).toEqual({ departures: [], substitute: board.substitute })
  expect(narrowedTo('Belair')).toEqual({ departures: board.departures, substitute: null })
  expect(narrowedTo('Grange')).toBeUndefined()
})
