import { createMemoryStore } from '@/stores/memory'

/** A question that is typed but not yet asked. It outlives the Assistant screen. */
export const useQuestionDraft = createMemoryStore({ text: '' })

export const setQuestionDraft = (text: string) => useQuestionDraft.setState({ text })
