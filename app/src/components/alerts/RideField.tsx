import { useTranslation } from 'react-i18next'

import { RideChoices } from '@/components/alerts/RideChoices'
import { RideSummary } from '@/components/alerts/RideSummary'
import { Button } from '@/components/kit/Button'
import { Card } from '@/components/kit/Card'
import { Text } from '@/components/kit/Text'
import type { AlertDraft } from '@/hooks/reminders/useAlertDraft'

interface Props {
  draft: AlertDraft
  /** For an alert from a stop. One on a saved route offers that route's rides. */
  onChangeRide?: () => void
}

export const RideField = ({ draft, onChangeRide }: Props) => {
  const { t } = useTranslation('saved')
  const { alert, choices, idleRide, isChoosing, pick, setIsChoosing } = draft
  const changeRide = choices.length > 0 ? () => setIsChoosing(true) : onChangeRide

  if (isChoosing)
    return [false, true].map((isReturn) => (
      <RideChoices
        key={String(isReturn)}
        onChoose={pick}
        rides={choices.filter((ride) => ride.isReturn === isReturn)}
        title={t(isReturn ? 'editor.chooseReturn' : 'editor.chooseRide')}
      />
    ))
  return (
    <>
      <Card className="flex-row items-center gap-x-2 py-3 pr-2">
        <RideSummary ride={alert} />
        {changeRide && (
          <Button
            label={t('editor.change')}
            onPress={changeRide}
            variant="plain"
          />
        )}
      </Card>
      {idleRide && (
        <Text
          size="detail"
          tone="faint"
        >
          {t('editor.idle', { route: idleRide.route.name, stop: idleRide.stopName })}
        </Text>
      )}
    </>
  )
}
