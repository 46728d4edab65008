import { useEffect, useEffectEvent, useState } from 'react'

import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission'
import type { PendingMessage } from '@/platform/notifier'
import { usePlatform } from '@/platform/platform'
import { toPhoneTime, trueNow } from '@/stores/clock'
import { createNoticeKeeper } from '@/utils/guidance/stopNotices'

/** Keeps some notifications pending until Guidance ends, for a phone that is locked meanwhile. */
export const useStopNotices = (notices: PendingMessage[]) => {
  const { notifier, reportCrash } = usePlatform()
  const { permission } = useNotificationPermission()
  const [keeper] = useState(() => createNoticeKeeper(notifier))
  const keep = useEffectEvent((wanted: PendingMessage[]) => {
    const byPhone = wanted.map((notice) => ({ ...notice, fireAt: toPhoneTime(notice.fireAt) }))
    keeper(byPhone, toPhoneTime(trueNow())).catch(reportCrash)
  })

  // As text, since each fix makes the same notices anew.
  const wanted = JSON.stringify(permission === 'granted' ? notices : [])
  useEffect(() => keep(JSON.parse(wanted)), [wanted])
  useEffect(() => () => keep([]), [])
}
