import { create } from 'zustand'

/** A question that is typed but not yet asked. It outlives the Assistant screen. */
export const useQuestionDraft = create(() => ({ text: '' }))

export const setQuestionDraft = (text: string) => useQuestionDraft.setState({ text })
