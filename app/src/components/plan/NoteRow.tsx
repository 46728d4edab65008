import { Icon, type IconName } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'

interface Props {
  icon: IconName
  /** Leads the text, in bold. */
  title?: string
  text: string
  onPress: () => void
}

/** A line above the list that leads to a trip. */
export const NoteRow = ({ icon, onPress, text, title }: Props) => (
  <Touchable
    className="bg-surface flex-row items-center gap-2.5 rounded-xl py-1 pr-2 pl-3"
    onPress={onPress}
  >
    <Icon
      name={icon}
      size={18}
      tone="accent"
    />
    <Text className="flex-1 text-sm/tight">
      {title ? (
        <Text
          className="text-sm/tight"
          tone="accent"
          weight="semibold"
        >{`${title} `}</Text>
      ) : null}
      {text}
    </Text>
    <Icon
      name="chevron-right"
      size={18}
      tone="faint"
    />
  </Touchable>
)
