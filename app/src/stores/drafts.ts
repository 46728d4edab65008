import type { Post, Tag } from '@halfpast/contract/groups'
import { tidyText } from '@halfpast/contract/userText'
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

type Draft = { draftId: string; text: string; tag: Tag | null }

/** Unsent posts by user and group. They outlive their screen, and a trip through Sign-in. */
export const useDrafts = create<Record<string, Draft | undefined>>(() => ({}))

export const editDraft = (key: string, change: Partial<Draft>) =>
  useDrafts.setState((drafts) => ({
    [key]: { ...(drafts[key] ?? { draftId: randomUUID(), tag: null, text: '' }), ...change },
  }))

/** Clears a draft that became this post. One that was edited since stays, as a new draft. */
export const settleDraft = (key: string, post: Post) => {
  const edited = tidyText(useDrafts.getState()[key]?.text ?? '') !== post.text
  if (edited) editDraft(key, { draftId: randomUUID() })
  else useDrafts.setState({ [key]: undefined })
}
