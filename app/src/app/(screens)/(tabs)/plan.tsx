import { Screen } from '@/components/kit/Screen'
import { Comparison } from '@/components/plan/Comparison'
import { PlanStart } from '@/components/plan/PlanStart'
import { useJourney } from '@/hooks/plan/useJourney'
import { usePlanForm } from '@/stores/plan'

const PlanScreen = () => {
  const { journey, locationProblem } = useJourney(usePlanForm())
  return (
    <Screen scroll={false}>
      {journey ? <Comparison journey={journey} /> : <PlanStart locationProblem={locationProblem} />}
    </Screen>
  )
}

export default PlanScreen
