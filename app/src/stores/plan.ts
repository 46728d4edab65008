import { create } from 'zustand'

import { NOW, type PlanForm } from '@/utils/plan/journey'

export const usePlanForm = create<PlanForm>(() => ({
  destination: null,
  modeFilter: 'both',
  origin: 'here',
  priority: 'fastest',
  when: NOW,
}))

export const changePlan = (change: Partial<PlanForm>) => usePlanForm.setState(change)

export const swapEnds = () =>
  usePlanForm.setState(({ destination, origin }) => ({ destination: origin, origin: destination }))
