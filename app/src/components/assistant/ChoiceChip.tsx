import { useState } from 'react'

import { Chip } from '@/components/kit/Chip'
import type { IconName } from '@/components/kit/Icon'
import { Segmented } from '@/components/kit/Segmented'
import { Sheet } from '@/components/kit/Sheet'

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
  const [choosing, setChoosing] = useState(false)
  return (
    <>
      <Chip
        aria-label={`${title}: ${labelOf(value)}`}
        icon={icon}
        label={labelOf(value)}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        onClose={() => setChoosing(false)}
        open={choosing}
        title={title}
      >
        <Segmented
          label={title}
          onChange={(chosen) => {
            onChange(chosen)
            setChoosing(false)
          }}
          options={values.map((each) => ({ label: labelOf(each), value: each }))}
          value={value}
        />
      </Sheet>
    </>
  )
}
