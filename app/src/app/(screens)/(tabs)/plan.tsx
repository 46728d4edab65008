import { useDeferredValue } from 'react'

import { Screen } from '@/components/kit/Screen'
import { Comparison } from '@/components/plan/Comparison'
import { PlanStart } from '@/components/plan/PlanStart'
import { useJourney } from '@/hooks/plan/useJourney'
import { usePlanForm } from '@/stores/plan'

const PlanScreen = () => {
  // Deferred, so that a new list is drawn in slices and never holds up the next touch.
  const form = useDeferredValue(usePlanForm())
  const { journey, locationProblem } = useJourney(form)
  return (
    <Screen scroll={false}>
      {journey ? (
        <Comparison
          form={form}
          journey={journey}
        />
      ) : (
        <PlanStart locationProblem={locationProblem} />
      )}
    </Screen>
  )
}

export default PlanScreen
