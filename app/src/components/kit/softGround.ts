/** The ground on which text of each tone is readable. */
export const SOFT_GROUND = {
  accent: 'bg-accent-soft',
  bad: 'bg-bad-soft',
  faint: 'bg-surface',
  good: 'bg-good-soft',
  warn: 'bg-warn-soft',
} as const

export type SoftTone = keyof typeof SOFT_GROUND
