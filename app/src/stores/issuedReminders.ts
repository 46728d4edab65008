import { z } from 'zod'
import { shallow } from 'zustand/shallow'

import { createPersistedStore } from '@/stores/persisted'
import { type Issued, issuedSchema } from '@/utils/alerts/issued'

/** A phone forgets a notification once it is dismissed, so this is what prevents a repeat. */
export const useIssuedReminders = createPersistedStore({
  name: 'issuedReminders',
  schema: z.object({ issued: z.array(issuedSchema).default([]) }),
})

export const rememberIssued = (issued: Issued[]) => {
  const before = useIssuedReminders.getState().issued
  if (issued.length === before.length && issued.every((each, at) => shallow(each, before[at])))
    return
  useIssuedReminders.change((state) => {
    state.issued = issued
  })
}
