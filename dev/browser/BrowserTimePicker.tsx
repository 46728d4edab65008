import type { TimePickerProps } from '@/platform/platform'

export const BrowserTimePicker = ({ label, onChange, value }: TimePickerProps) => (
  <input
    aria-label={label}
    className="time-picker"
    onChange={({ target }) => {
      if (target.value) onChange(target.value)
    }}
    type="time"
    value={value}
  />
)
