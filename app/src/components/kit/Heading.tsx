import { Text } from '@/components/kit/Text'

export const Heading = ({ children }: { children: string }) => (
  <Text
    role="heading"
    size="heading"
    weight="semibold"
  >
    {children}
  </Text>
)
