import { Chip } from '@/components/kit/Chip'
import type { IconName } from '@/components/kit/Icon'
import { choiceSheet } from '@/navigation/sheets'

interface Props<Value> {
  icon: IconName
  title: string
  values: readonly Value[]
  value: Value
  labelOf: (value: Value) => string
  onChange: (value: Value) => void
}

/** A chip that shows one of a few values, and opens a sheet with them all. */
export const ChoiceChip = <Value extends string>({
  icon,
  labelOf,
  onChange,
  title,
  value,
  values,
}: Props<Value>) => {
  const options = values.map((each) => ({
    label: labelOf(each),
    onChoose: () => onChange(each),
    value: each,
  }))
  return (
    <Chip
      aria-label={`${title}: ${labelOf(value)}`}
      icon={icon}
      label={labelOf(value)}
      onPress={() => choiceSheet.open({ options, title, value })}
    />
  )
}
