import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Platform } from 'react-native'

import { Chip } from '@/components/kit/Chip'
import type { TimePickerProps } from '@/platform/platform'

/** iOS has no switch for a 24-hour picker, and Australia's locale shows am and pm. */
const LOCALE_OF_24_HOURS = 'en_GB'

export const PhoneTimePicker = ({ label, onChange, value }: TimePickerProps) => {
  // The picker only carries a clock reading. In UTC no zone or clock change can move it.
  const picker = {
    mode: 'time',
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
  } as const

  return Platform.OS === 'android' ? (
    <Chip
      aria-label={`${label}, ${value}`}
      icon="clock"
      label={value}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    />
  ) : (
    <DateTimePicker
      accessibilityLabel={label}
      display="compact"
      locale={LOCALE_OF_24_HOURS}
      {...picker}
    />
  )
}
