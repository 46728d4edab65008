import { createMemoryStore } from '@/stores/memory'
import type { AlertSubject } from '@/utils/alerts/subject'

/** The service that the Alert editor opens on, so that it needs no connection to name it. */
export const useAlertSubject = createMemoryStore<{ subject: AlertSubject | null }>({
  subject: null,
})
