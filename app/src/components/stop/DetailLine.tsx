import { View, type TextProps } from 'react-native'

import { Text } from '@/components/kit/Text'
import { StatusLabel } from '@/components/transit/StatusLabel'
import type { CallStatus } from '@/utils/calls/call'

/** The second line of a service's row. A long status drops below, and leaves the details their room. */
export const DetailLine = ({
  call,
  ...text
}: Pick<TextProps, 'children' | 'numberOfLines'> & { call: CallStatus }) => (
  <View className="flex-row flex-wrap items-start justify-end gap-x-2">
    <Text
      className="shrink grow basis-28"
      size="detail"
      tone="faint"
      {...text}
    />
    <StatusLabel call={call} />
  </View>
)
