import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import type { EndChoice, PlanForm } from '@/stores/plan'
import { currentLocationAt } from '@/utils/plan/places'

export const useJourneyOf = (form: PlanForm) => {
  const { position, status } = useRiderLocation()
  const placeOf = (end: EndChoice) =>
    end === 'here' ? position && currentLocationAt(position) : end
  const [origin, destination] = [placeOf(form.origin), placeOf(form.destination)]
  return {
    journey: origin && destination && { ...form, destination, origin },
    locationProblem: status === 'found' || status === 'finding' ? null : status,
  }
}
