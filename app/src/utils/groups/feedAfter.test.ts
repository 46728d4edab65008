import { expect, test } from 'vitest'

import { feedAfter } from './feedAfter'

const postAt = (time, more = {}) => ({
  createdAt: `2027-03-02T${time}:00Z`,
  id: time,
  reportedByMe: false,
  state: 'visible',
  ...more,
})
const created = (post) => ({ post, type: 'post.created' })

test('a restored post returns to its place, and one heard twice shows once', () => {
  const [late, middle, early] = ['08:20', '08:10', '08:00'].map((time) => postAt(time))
  const feed = feedAfter([late, early], created(middle))
  expect(feedAfter(feed, created(middle))).toEqual([late, middle, early])
})

test("an event does not forget the rider's own report", () => {
  const reported = postAt('08:00', { reportedByMe: true })
  expect(feedAfter([reported], created(postAt('08:00')))).toEqual([reported])
})

test('a retry does not bring back a post that was removed meanwhile', () => {
  expect(feedAfter([], created(postAt('08:00', { state: 'removed' })))).toEqual([])
})
