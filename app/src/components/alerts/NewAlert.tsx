import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AlertForm } from '@/components/alerts/AlertForm'
import { Banner } from '@/components/kit/Banner'
import { useAlerts } from '@/stores/alerts'
import type { SeenService } from '@/utils/alerts/seen'
import { alertOn, type AlertSubject, newAlert } from '@/utils/alerts/subject'

interface Props {
  subject: AlertSubject
  seen?: SeenService[]
  onChangeRide?: () => void
}

/** A new alert, or the one that the rider has already set on the same thing. */
export const NewAlert = ({ onChangeRide, seen, subject }: Props) => {
  const { t } = useTranslation('saved')
  const [fresh] = useState(() => newAlert(randomUUID(), subject))
  const [known, setKnown] = useState(useAlerts(({ alerts }) => alertOn(alerts, subject)))
  const alert = known ?? fresh

  return (
    <AlertForm
      key={alert.id}
      alert={{ ...alert, enabled: true }}
      isNew={!known}
      onChangeRide={onChangeRide}
      seen={subject.service ? [subject.service] : seen}
    >
      {known && (
        <Banner
          action={{ label: t('editor.addAnother'), onPress: () => setKnown(undefined) }}
          icon="bell"
          text={t(known.enabled ? 'editor.known' : 'editor.knownOff')}
        />
      )}
    </AlertForm>
  )
}
