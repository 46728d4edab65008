import { createMemoryStore } from '@/stores/memory'
import { NOW, type PlanForm } from '@/utils/plan/journey'

export const usePlanForm = createMemoryStore<PlanForm>({
  destination: null,
  modeFilter: 'both',
  origin: 'here',
  priority: 'fastest',
  when: NOW,
})

export const changePlan = (change: Partial<PlanForm>) => usePlanForm.setState(change)

export const swapEnds = () =>
  usePlanForm.setState(({ destination, origin }) => ({ destination: origin, origin: destination }))
