import { Text } from '@/components/kit/Text'

export const ErrorText = ({ children }: { children: string | null }) =>
  children ? (
    <Text
      role="alert"
      tone="bad"
    >
      {children}
    </Text>
  ) : null
