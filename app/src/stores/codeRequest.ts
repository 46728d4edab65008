import { z } from 'zod'

import { createPersistedStore } from '@/stores/persisted'

/** The sign-in under way. Kept, since the system may close the app while the rider reads their mail. */
export const useCodeRequest = createPersistedStore({
  name: 'codeRequest',
  schema: z.object({ askedAt: z.number().default(0), email: z.string().default('') }),
})

export const noteCodeRequest = (email: string, askedAt: number) =>
  useCodeRequest.change((request) => Object.assign(request, { askedAt, email }))

export const forgetCodeRequest = () => noteCodeRequest('', 0)
