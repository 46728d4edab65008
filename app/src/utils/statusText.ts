import { delayMinutes, type Status } from '@halfpast/contract/status'
import { t } from 'i18next'

export interface ServiceState {
  status: Status
  delaySec: number
  notStopping?: boolean
}

export const STATUS_TONES = {
  cancelled: 'bad',
  early: 'warn',
  late: 'warn',
  on_time: 'good',
  scheduled: 'faint',
} as const satisfies Record<Status, string>

export const statusText = ({ delaySec, notStopping, status }: ServiceState) =>
  notStopping ? t('status.notStopping') : t(`status.${status}`, { minutes: delayMinutes(delaySec) })
