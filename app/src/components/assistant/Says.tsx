import { Text } from '@/components/kit/Text'

/** A sentence of the assistant's. A screen reader says it when it comes, since focus is still on the question box. */
export const Says = ({ children }: { children: string }) => (
  <Text aria-live="polite">{children}</Text>
)
