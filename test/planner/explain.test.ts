import { planRequestSchema } from '@halfpast/contract/plan'
import { emptySnapshot } from '@halfpast/server/live/read'
import { answersTo } from '@halfpast/server/planner/answers'
import { queryOf } from '@halfpast/server/planner/query'
import { transitDataOf } from '@halfpast/server/planner/transitData'
import { expect, test } from 'vitest'

import { explainPlan } from '../../dev/explainPlan'
import { timetableOf } from '../support/network'
import { requestOf } from './planOn'

test('the worked example of docs/planning.md is explained option by option', () => {
  const timetable = timetableOf(`
    stop Home
    stop Hub near=Home east=2000
    stop Work near=Home east=12000
    stop Park near=Work north=500
    route 1 days=tue
      Home  Hub
      08:00 08:05
    route GAW train days=tue
      Hub   Park  Work
      08:10 08:20 08:35
    route 2 days=tue
      Home  Work
      08:02 08:36
    route 3 days=tue
      Hub   Work
      08:15 08:45`)
  const query = queryOf(
    timetable,
    planRequestSchema.parse(requestOf(timetable, 'Home to Work at 07:55')),
    0,
  )
  const [answer] = answersTo(transitDataOf(timetable, null), emptySnapshot(0), query)
  expect(explainPlan(answer, 'fastest').filter((line) => line.startsWith('#'))).toEqual([
    '#1 08:00-08:28 KEPT as card 1',
    '#2 08:00-08:35 dropped: gains too little on #3',
    '#3 08:02-08:36 KEPT as card 2, recommended',
  ])
})
