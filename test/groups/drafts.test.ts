import { randomUUID } from 'node:crypto'

import { expect, test, vi } from 'vitest'

import { installStorage } from '../saved/phoneStorage'

vi.mock('expo-crypto', () => ({ randomUUID }))

const owner = { groupId: 'gawler', userId: 'ann' }
const draft = {
  ...owner,
  draftId: '0b7c1c0e-5f0a-4a57-9d0e-3f1f6a2f8c11',
  tag: 'delay',
  text: 'Late ',
}
const codeRequest = { askedAt: 1_803_936_600_000, email: 'ann@example.com' }

const start = async () => {
  installStorage({
    'halfpast.store.drafts': { version: 1, state: { drafts: [draft] } },
    'halfpast.store.codeRequest': { version: 1, state: codeRequest },
  })
  vi.resetModules()
  const app = {
    ...(await import('@/stores/persisted')),
    ...(await import('@/stores/drafts')),
    ...(await import('@/stores/codeRequest')),
  }
  await app.settleStores()
  return { ...app, drafts: () => app.useDrafts.getState().drafts }
}

test('version 1 of the drafts and of a sign-in under way opens whole, until local data is cleared', async () => {
  const app = await start()
  expect([app.drafts(), app.useCodeRequest.getState()]).toEqual([[draft], codeRequest])
  await app.clearStores()
  expect([app.drafts(), app.useCodeRequest.getState().email]).toEqual([[], ''])
})

test('the same words typed afresh are a new draft', async () => {
  const app = await start()
  for (const text of ['', draft.text]) app.editDraft(owner, { text })
  expect(app.drafts()).toEqual([{ ...draft, draftId: expect.not.stringContaining(draft.draftId) }])
})

test("a post clears only its own draft, and a deleted account only that account's", async () => {
  const app = await start()
  app.editDraft({ ...owner, userId: 'bob' }, { text: 'By Bob' })
  app.editDraft({ ...owner, groupId: 'belair' }, { text: 'Elsewhere' })
  const texts = () => app.drafts().map(({ text }) => text)

  app.settleDraft({ ...owner, text: 'Before an edit' })
  expect(texts()).toEqual(['Late ', 'By Bob', 'Elsewhere'])
  app.settleDraft({ ...owner, text: 'Late' })
  expect(texts()).toEqual(['By Bob', 'Elsewhere'])
  app.forgetDrafts('ann')
  expect(texts()).toEqual(['By Bob'])
})
