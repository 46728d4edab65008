import { inRegion } from '@halfpast/contract/region'
import { useTranslation } from 'react-i18next'

import { ApiRefusal } from '@/api/failures'
import { EmptyState } from '@/components/kit/EmptyState'
import { Failure } from '@/components/kit/Failure'
import { chooseEnd } from '@/navigation/plan'
import { changePlan } from '@/stores/plan'
import { NOW, type Journey, type JourneyEndName } from '@/utils/plan/journey'

interface Props {
  error: Error
  journey: Journey
  onRetry: () => unknown
}

/** Why there is no plan, and the one change that would get one. */
export const PlanRefusal = ({ error, journey, onRetry }: Props) => {
  const { t } = useTranslation('plan')
  const change = (end: JourneyEndName) => ({
    label: t(`ends.${end}.change`),
    onPress: () => chooseEnd(end),
  })

  switch (error instanceof ApiRefusal ? error.code : null) {
    case 'outside_region':
      return (
        <EmptyState
          action={change(inRegion(journey.origin) ? 'destination' : 'origin')}
          body={t('problems.outside_regionHint')}
          icon="map-pin-off"
          title={error.message}
        />
      )
    case 'same_place':
      return (
        <EmptyState
          action={change('destination')}
          body={t('problems.same_placeHint')}
          icon="map-pin-check"
          title={t('problems.same_place')}
        />
      )
    case 'beyond_timetable':
      return (
        <EmptyState
          action={{ label: t('problems.planForNow'), onPress: () => changePlan({ when: NOW }) }}
          body={error.message}
          icon="calendar-x"
          title={t('problems.beyond_timetable')}
        />
      )
    default:
      return (
        <Failure
          error={error}
          onRetry={onRetry}
        />
      )
  }
}
