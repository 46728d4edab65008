import type { GroupEvent } from '@halfpast/contract/groupEvents'

type GroupListener = {
  /** `joined` comes first, and again after each drop, when events may have been missed. */
  onEvent: (event: GroupEvent) => void
  onDrop: () => void
  /** The subscription is over for good. */
  onEnd: (reason: 'signedOut' | 'notMember') => void
}

/** Follows one group's events until the function that it gives is called. */
export type GroupEvents = (groupId: string, token: string, listener: GroupListener) => () => void
