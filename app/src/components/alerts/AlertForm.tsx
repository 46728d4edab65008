import { type ReactNode, useDeferredValue, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DaysField } from '@/components/alerts/DaysField'
import { DeleteAlertButton } from '@/components/alerts/DeleteAlertButton'
import { PermissionBanner } from '@/components/alerts/PermissionBanner'
import { ReminderPreview } from '@/components/alerts/ReminderPreview'
import { RemindersPerDay } from '@/components/alerts/RemindersPerDay'
import { RideField } from '@/components/alerts/RideField'
import { ServiceField } from '@/components/alerts/ServiceField'
import { WindowField } from '@/components/alerts/WindowField'
import { Button } from '@/components/kit/Button'
import { Header } from '@/components/kit/Header'
import { Input } from '@/components/kit/Input'
import { Screen } from '@/components/kit/Screen'
import { StorageBanner } from '@/components/saved/StorageBanner'
import { useAlertDraft } from '@/hooks/reminders/useAlertDraft'
import { useDiscardGuard } from '@/hooks/reminders/useDiscardGuard'
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission'
import { improviseSchedule } from '@/reminders/schedules'
import { deleteAlert, putAlert } from '@/stores/alerts'
import { settleStores } from '@/stores/persisted'
import { type DepartureAlert, MAX_LEAD_MIN, MIN_LEAD_MIN } from '@/utils/alerts/departureAlert'
import { scheduleKey } from '@/utils/alerts/ride'
import type { SeenService } from '@/utils/alerts/seen'

interface Props {
  /** Only its first value counts. */
  alert: DepartureAlert
  isNew?: boolean
  /** What the screen before this one showed of the ride. */
  seen?: SeenService[]
  onChangeRide?: () => void
  children?: ReactNode
}

export const AlertForm = ({ alert: opened, children, isNew, onChangeRide, seen = [] }: Props) => {
  const { t } = useTranslation('saved')
  const { ask, permission } = useNotificationPermission()
  const draft = useAlertDraft(opened)
  const { alert, change, isSearching, wrongFields } = draft
  const isSound = wrongFields.length === 0
  const previewed = useDeferredValue(isSound && !isSearching ? alert : null)
  const leave = useDiscardGuard(draft.isChanged)

  const [first] = useState({ alert, seen })
  useEffect(() => void improviseSchedule(first.alert, first.seen), [first])

  // One service has no window on screen, so it takes back the one that was made for it.
  const chooseService = (serviceTime: string | null) => {
    const { windowEnd, windowStart } = serviceTime ? first.alert : alert
    change({ serviceTime, windowEnd, windowStart })
  }

  const save = async () => {
    putAlert(alert)
    if (permission === 'undetermined') await ask()
    if (await settleStores()) leave()
  }

  const remove = () => {
    leave()
    deleteAlert(alert.id)
  }

  return (
    <Screen
      footer={
        <>
          <StorageBanner />
          {previewed && <RemindersPerDay alert={previewed} />}
          <Button
            busy={isSearching}
            disabled={!isSound}
            label={t('editor.save')}
            onPress={() => void save()}
          />
        </>
      }
      header={<Header title={t(isNew ? 'editor.new' : 'editor.edit')} />}
    >
      <PermissionBanner />
      {children}
      <RideField
        draft={draft}
        onChangeRide={onChangeRide}
      />
      {opened.serviceTime && scheduleKey(alert) === scheduleKey(first.alert) ? (
        <ServiceField
          onChange={chooseService}
          time={opened.serviceTime}
          value={alert.serviceTime}
        />
      ) : null}
      <Input
        error={
          wrongFields.includes('leadMin')
            ? t('editor.leadError', { min: MIN_LEAD_MIN, max: MAX_LEAD_MIN })
            : null
        }
        inputMode="numeric"
        label={t('editor.lead')}
        onChangeText={draft.setLead}
        selectTextOnFocus
        value={draft.lead}
      />
      <DaysField
        days={alert.days}
        isWrong={wrongFields.includes('days')}
        onChange={(days) => change({ days })}
      />
      {!alert.serviceTime && (
        <WindowField
          onChange={change}
          value={{ windowStart: alert.windowStart, windowEnd: alert.windowEnd }}
        />
      )}
      {previewed && (
        <ReminderPreview
          alert={previewed}
          onEnable={() => change({ enabled: true })}
        />
      )}
      {!isNew && <DeleteAlertButton onDelete={remove} />}
    </Screen>
  )
}
