import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { ScrollView } from 'react-native'

import { callerOf } from '../groups/riders'
import { connectPhoneTo, go, PATIENT, see, tap } from './driver'

let server
let app
const heard = []

const emitterEvents = (groupId, token, listener) => {
  const pass = (message) => {
    if (message.groupId !== groupId) return
    heard.push(message.value?.type)
    listener[message.call](message.value)
  }
  server.child.on('message', pass).send({ groupId, token })
  return () => server.child.off('message', pass).send({ groupId })
}

beforeAll(async () => {
  server = await connectPhoneTo('test/phone/serveStandIns.ts')
  const { Root } = require('@/Root')
  const { startPhone } = require('@/platform/phone/startPhone')
  app = <Root platform={{ ...startPhone(), groupEvents: emitterEvents }} />
})

afterAll(() => server.stop())

beforeEach(async () => {
  render(app)
  await see('Victoria Square')
})

const labelsOf = (name) =>
  screen.getAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel)

test('a board gives each status in words', async () => {
  await go('/stop/city')
  await see(/Stop code 13001/)

  expect(labelsOf(/H20 to/)).toEqual([
    'H20 to Norwood, leaves 08:04, on time, live',
    'H20 to Norwood, leaves 08:15, late 5 min, live',
    'cancelled, H20 to Norwood, leaves 08:20',
    'H20 to Norwood, leaves 08:30, scheduled',
  ])
})

test('Less walking puts the slower trip with the shorter walk first', async () => {
  const walks = () => labelsOf(/\d m walk/).map((label) => /\d+ m walk/.exec(label)[0])
  await go('/plan')
  await tap(/^Norwood/)
  await see(/900 m walk/)
  expect(walks()).toEqual(['900 m walk', '200 m walk'])

  fireEvent.press(screen.getByText('Less walking'))
  expect(walks()).toEqual(['200 m walk', '900 m walk'])
})

test("a feed follows the emitter's events", async () => {
  const moderator = callerOf(server.url, server.moderatorToken)
  const text = 'Signal fault at Salisbury'
  await go(`/group/${server.groupId}`)
  await see('No posts in the last 24 hours')
  // A list draws no rows until it has been given a size.
  const list = screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.keyboardDismissMode)
  fireEvent(list, 'layout', { nativeEvent: { layout: { height: 600, width: 390, x: 0, y: 0 } } })
  await waitFor(() => expect(heard).toContain('joined'), PATIENT)

  const { body: post } = await moderator(`POST /groups/${server.groupId}/posts`, { text })
  await see(text)
  await moderator(`DELETE /posts/${post.id}`)
  await see('No posts in the last 24 hours')

  expect(heard).toEqual(['joined', 'post.created', 'post.removed'])
})
