import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'

interface Props {
  onDelete: () => void
  /** The end of a swipe must not count as a tap. */
  children: (isSwiping: boolean) => ReactNode
}

export const SwipeToDelete = ({ children, onDelete }: Props) => {
  const { t } = useTranslation('saved')
  const [isSwiping, setIsSwiping] = useState(false)

  return (
    <Swipeable
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onDelete}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      overshootRight={false}
      renderRightActions={() => (
        <View
          aria-hidden
          className="bg-bad-soft flex-1 flex-row items-center justify-end gap-2 rounded-2xl px-5"
        >
          <Icon
            name="trash-2"
            tone="bad"
          />
          <Text
            tone="bad"
            weight="semibold"
          >
            {t('routes.delete')}
          </Text>
        </View>
      )}
      rightThreshold={110}
    >
      {children(isSwiping)}
    </Swipeable>
  )
}
