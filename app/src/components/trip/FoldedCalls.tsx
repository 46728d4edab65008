import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { Track } from '@/components/trip/Track'

interface Props {
  label: string
  /** The line's colour, where it runs on through this row. */
  color?: string
  open: boolean
  onChange: (open: boolean) => void
}

export const FoldedCalls = ({ color, label, onChange, open }: Props) => (
  <Touchable
    aria-expanded={open}
    className="flex-row items-center gap-2.5"
    onPress={() => onChange(!open)}
  >
    <Track
      above={color}
      below={color}
    >
      {!open && (
        <Icon
          name="ellipsis-vertical"
          size={18}
          tone="faint"
        />
      )}
    </Track>
    <Text
      size="detail"
      tone="faint"
      weight="medium"
    >
      {label}
    </Text>
    <Icon
      name={open ? 'chevron-up' : 'chevron-down'}
      size={16}
      tone="faint"
    />
  </Touchable>
)
