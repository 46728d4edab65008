import type { LucideIconName } from '@react-native-vector-icons/lucide'

import { defineSheet } from '@/navigation/defineSheet'

export interface SheetTask {
  /** The sheet stays open until this succeeds, and shows why it failed. */
  task?: () => Promise<unknown>
  /** Runs once the sheet has gone, so it may navigate. */
  onDone?: () => void
}

interface Warning {
  title: string
  body: string
  confirmLabel: string
  /** In place of the server's reason, for a task that does not call it. */
  failedText?: string
}

export type Confirmation = Warning & SheetTask

/** Asks before something that cannot be undone. */
export const confirmSheet = defineSheet<Confirmation>('/confirm')

export interface MenuAction extends SheetTask {
  icon: LucideIconName
  label: string
  /** Asked before it runs. */
  question?: Warning
}

export interface MenuQuestion {
  title: string
  actions: MenuAction[]
}

export const menuSheet = defineSheet<MenuQuestion>('/menu')

export interface ChoiceQuestion {
  title: string
  options: { value: string; label: string; onChoose: () => void }[]
  value: string
}

/** One of a few values. */
export const choiceSheet = defineSheet<ChoiceQuestion>('/choice')
