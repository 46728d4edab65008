import { afterAll, describe } from 'vitest'

import { accountContract } from './contract/accounts'
import { eventContract } from './contract/events'
import { memberContract } from './contract/members'
import { postContract } from './contract/posts'
import { startFake } from './fake/startFake'
import { startReal } from './realServer'

describe.each([
  ['the fake', startFake],
  ['the real server', startReal],
])('%s', async (_, start) => {
  const backend = await start()
  afterAll(() => backend.close())

  describe('accounts', () => accountContract(backend))
  describe('members', () => memberContract(backend))
  describe('posts', () => postContract(backend))
  describe('events', () => eventContract(backend))
})
