import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { Appear } from '@/components/kit/Appear'
import { Button } from '@/components/kit/Button'
import { Icon, type IconName } from '@/components/kit/Icon'
import { SOFT_GROUND, type SoftTone } from '@/components/kit/softGround'
import { Text } from '@/components/kit/Text'

interface Props {
  text: string
  icon?: IconName
  tone?: SoftTone
  action?: { label: string; onPress: () => void }
}

export const Banner = ({ action, icon = 'info', text, tone = 'faint' }: Props) => (
  <Appear>
    <View
      className={cn('flex-row gap-3 rounded-xl px-3.5 py-3', SOFT_GROUND[tone])}
      role="status"
    >
      <Icon
        name={icon}
        tone={tone}
      />
      <View className="flex-1 items-start">
        <Text
          aria-live={tone === 'warn' || tone === 'bad' ? 'polite' : undefined}
          size="detail"
        >
          {text}
        </Text>
        {action && (
          <Button
            className="-mb-2 -ml-2"
            variant="plain"
            {...action}
          />
        )}
      </View>
    </View>
  </Appear>
)
