import type { UserProfile } from '@halfpast/contract/accounts'
import { type NewPost, POST_MAX, type Tag } from '@halfpast/contract/groups'
import { characterCount, tidyText } from '@halfpast/contract/userText'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ApiRefusal, failureText } from '@/api/failures'
import { sendPost } from '@/api/groupActions'
import { SECOND_MS } from '@/constants/time'
import { useClock } from '@/hooks/useNow'
import { trueNow } from '@/stores/clock'
import { draftOf, editDraft, settleDraft, useDrafts } from '@/stores/drafts'

/** A screen reader speaks each change of the countdown. */
const COUNTDOWN_STEP_SEC = 5

const waitOf = (error: Error | null) =>
  error instanceof ApiRefusal ? error.body.error.retryAfterSec : undefined

export const useComposer = (groupId: string, { userId }: UserProfile) => {
  const { t } = useTranslation('groups')
  const owner = { groupId, userId }
  const draft = useDrafts((state) => draftOf(state, owner))
  const [wait, setWait] = useState({ fromMs: 0, seconds: 0 })
  const waitSec = useClock((now) => {
    // Until its next tick, the screen's clock is behind the refusal.
    const leftSec = wait.seconds - Math.max(0, now - wait.fromMs) / SECOND_MS
    return Math.ceil(Math.max(0, leftSec) / COUNTDOWN_STEP_SEC) * COUNTDOWN_STEP_SEC
  })
  const { error, isPending, mutate, reset } = useMutation({
    mutationFn: ({ draftId, tag, text }: NewPost) => sendPost(groupId, { draftId, tag, text }),
    onError: (refusal) => setWait({ fromMs: trueNow(), seconds: waitOf(refusal) ?? 0 }),
    onSuccess: settleDraft,
  })

  const left = POST_MAX - characterCount(tidyText(draft?.text ?? ''))
  const problem = () => {
    if (left < 0) return t('composer.over', { count: -left })
    if (waitSec > 0) return t('composer.wait', { seconds: waitSec })
    return waitOf(error) ? null : failureText(error)
  }

  return {
    canSend: left >= 0 && left < POST_MAX,
    left,
    problem: problem(),
    send: () => draft && mutate(draft),
    sending: isPending,
    setTag: (tag: Tag | null) => editDraft(owner, { tag }),
    setText: (text: string) => {
      if (error) reset()
      editDraft(owner, { text })
    },
    tag: draft?.tag ?? null,
    text: draft?.text ?? '',
  }
}
