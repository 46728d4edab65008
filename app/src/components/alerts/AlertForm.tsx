import type { WatchedRide } from '@halfpast/contract/schedule'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DaysField } from '@/components/alerts/DaysField'
import { DeleteAlertButton } from '@/components/alerts/DeleteAlertButton'
import { PermissionBanner } from '@/components/alerts/PermissionBanner'
import { ReminderPreview } from '@/components/alerts/ReminderPreview'
import { RideSummary } from '@/components/alerts/RideSummary'
import { WindowField } from '@/components/alerts/WindowField'
import { Button } from '@/components/kit/Button'
import { Card } from '@/components/kit/Card'
import { Header } from '@/components/kit/Header'
import { Input } from '@/components/kit/Input'
import { Screen } from '@/components/kit/Screen'
import { StorageBanner } from '@/components/saved/StorageBanner'
import { useDiscardGuard } from '@/hooks/reminders/useDiscardGuard'
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission'
import { deleteAlert, putAlert } from '@/stores/alerts'
import { settleStores } from '@/stores/persisted'
import {
  type DepartureAlert,
  departureAlertSchema,
  MAX_LEAD_MIN,
  MIN_LEAD_MIN,
  NEW_ALERT,
} from '@/utils/alerts/departureAlert'

interface Props {
  /** The alert to edit, or the ride that a new one watches. Only its first value counts. */
  subject: DepartureAlert | (WatchedRide & Pick<DepartureAlert, 'savedRouteId'>)
  onChangeRide?: () => void
}

export const AlertForm = ({ onChangeRide, subject }: Props) => {
  const { t } = useTranslation('saved')
  const { ask, permission } = useNotificationPermission()
  const [initial] = useState<DepartureAlert>(() => ({ ...NEW_ALERT, id: randomUUID(), ...subject }))
  const [draft, setDraft] = useState(initial)
  const [lead, setLead] = useState(String(initial.leadMin))
  const change = (patch: Partial<DepartureAlert>) => setDraft({ ...draft, ...patch })

  const alert = { ...draft, leadMin: Number(lead) }
  const checked = departureAlertSchema.safeParse(alert)
  const isWrong = (field: keyof DepartureAlert) =>
    checked.error?.issues.some(({ path }) => path[0] === field) ?? false
  const leave = useDiscardGuard(JSON.stringify(alert) !== JSON.stringify(initial))
  const isNew = !('id' in subject)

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
          <Button
            disabled={!checked.success}
            label={t('editor.save')}
            onPress={() => void save()}
          />
        </>
      }
      header={<Header title={t(isNew ? 'editor.new' : 'editor.edit')} />}
    >
      <PermissionBanner />
      <Card className="flex-row flex-wrap items-center gap-x-2 py-3">
        <RideSummary
          ride={alert}
          savedRouteId={alert.savedRouteId}
        />
        {onChangeRide && (
          <Button
            label={t('editor.change')}
            onPress={onChangeRide}
            variant="plain"
          />
        )}
      </Card>
      <Input
        error={
          isWrong('leadMin')
            ? t('editor.leadError', { min: MIN_LEAD_MIN, max: MAX_LEAD_MIN })
            : null
        }
        inputMode="numeric"
        label={t('editor.lead')}
        onChangeText={setLead}
        selectTextOnFocus
        value={lead}
      />
      <DaysField
        days={alert.days}
        isWrong={isWrong('days')}
        onChange={(days) => change({ days })}
      />
      <WindowField
        onChange={change}
        value={{ windowStart: alert.windowStart, windowEnd: alert.windowEnd }}
      />
      {checked.success && <ReminderPreview alert={alert} />}
      {!isNew && <DeleteAlertButton onDelete={remove} />}
    </Screen>
  )
}
