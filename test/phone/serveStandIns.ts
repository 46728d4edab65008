import { FIXTURE_NOW } from '../fixtures/records'
import { startFixtureServer } from '../fixtures/server'
import { startFake } from '../groups/fake/startFake'
import { groupOf, newRider } from '../groups/riders'

const fake = await startFake()
const server = await startFixtureServer(fake.url)
process.once('disconnect', () => {
  server.close()
  void fake.close()
})

// The emitter is in this process, so each call of a listener is passed to the app's as a message.
const subscriptions = new Map<string, () => void>()
process.on('message', ({ groupId, token }) => {
  subscriptions.get(groupId)?.()
  if (!token) return
  const pass = (call: string) => (value: unknown) => process.send({ call, groupId, value })
  subscriptions.set(
    groupId,
    fake.events(groupId, token, {
      onDrop: pass('onDrop'),
      onEnd: pass('onEnd'),
      onEvent: pass('onEvent'),
    }),
  )
})

const [moderator, rider] = [await newRider(fake, 'Ann'), await newRider(fake, 'Bob')]
process.send({
  groupId: await groupOf([moderator, rider]),
  moderatorToken: moderator.token,
  nowMs: Date.parse(FIXTURE_NOW),
  token: rider.token,
  url: server.url,
})
