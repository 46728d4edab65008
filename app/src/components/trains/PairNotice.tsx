import { View } from 'react-native'

import { Divider } from '@/components/kit/Divider'
import { Icon, type IconName } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'

export const PairNotice = ({ icon, text }: { icon: IconName; text: string }) => (
  <>
    <Divider />
    <View className="flex-row gap-3 py-3">
      <Icon name={icon} />
      <Text
        className="flex-1"
        size="detail"
        weight="medium"
      >
        {text}
      </Text>
    </View>
  </>
)
