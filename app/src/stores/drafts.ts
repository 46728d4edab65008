import { type Post, tagSchema } from '@halfpast/contract/groups'
import { tidyText } from '@halfpast/contract/userText'
import { randomUUID } from 'expo-crypto'
import { z } from 'zod'

import { createPersistedStore } from '@/stores/persisted'

const draftSchema = z.object({
  draftId: z.uuid(),
  groupId: z.string(),
  tag: tagSchema.nullable(),
  text: z.string(),
  userId: z.string(),
})
type Draft = z.infer<typeof draftSchema>
type Owner = Pick<Draft, 'groupId' | 'userId'>

/** Unsent posts, one for each user and group. */
export const useDrafts = createPersistedStore({
  name: 'drafts',
  schema: z.object({ drafts: z.array(draftSchema).default([]) }),
})

export const draftOf = ({ drafts }: { drafts: Draft[] }, { groupId, userId }: Owner) =>
  drafts.find((draft) => draft.groupId === groupId && draft.userId === userId)

/** What is typed into an empty box is a new draft, even in the words of one that was sent. */
export const editDraft = (
  { groupId, userId }: Owner,
  change: Partial<Pick<Draft, 'tag' | 'text'>>,
) =>
  useDrafts.change((state) => {
    const old = draftOf(state, { groupId, userId })
    const draftId = old?.text ? old.draftId : randomUUID()
    const draft = { groupId, tag: null, text: '', userId, ...old, ...change, draftId }
    state.drafts = state.drafts.filter((other) => other !== old)
    if (draft.text || draft.tag) state.drafts.push(draft)
  })

/** Clears the draft that became this post, unless it was edited since. */
export const settleDraft = (post: Post) => {
  const text = draftOf(useDrafts.getState(), post)?.text ?? ''
  if (tidyText(text) === post.text) editDraft(post, { tag: null, text: '' })
}

export const forgetDrafts = (userId: string) =>
  useDrafts.change((state) => {
    state.drafts = state.drafts.filter((draft) => draft.userId !== userId)
  })
