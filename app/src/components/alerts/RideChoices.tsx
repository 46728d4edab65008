import type { WatchedRide } from '@halfpast/contract/schedule'
import { useTranslation } from 'react-i18next'

import { rideKey } from '@/api/schedule'
import { RideSummary } from '@/components/alerts/RideSummary'
import { EmptyState } from '@/components/kit/EmptyState'
import { Heading } from '@/components/kit/Heading'
import { Icon } from '@/components/kit/Icon'
import { Touchable } from '@/components/kit/Touchable'
import { rideText } from '@/utils/alerts/alertText'

interface Props {
  rides: WatchedRide[]
  onChoose: (ride: WatchedRide) => void
}

export const RideChoices = ({ onChoose, rides }: Props) => {
  const { t } = useTranslation('saved')

  if (rides.length === 0)
    return (
      <EmptyState
        body={t('editor.noRidesHint')}
        icon="calendar-x"
        title={t('editor.noRides')}
      />
    )
  return (
    <>
      <Heading>{t('editor.chooseService')}</Heading>
      {rides.map((ride) => (
        <Touchable
          key={rideKey(ride)}
          aria-label={rideText(ride)}
          className="bg-surface flex-row items-center gap-2 rounded-2xl px-4 py-3"
          onPress={() => onChoose(ride)}
        >
          <RideSummary ride={ride} />
          <Icon
            name="chevron-right"
            size={18}
            tone="faint"
          />
        </Touchable>
      ))}
    </>
  )
}
