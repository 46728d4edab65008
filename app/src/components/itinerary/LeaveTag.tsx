import { Tag } from '@/components/kit/Tag'
import { useStanding } from '@/hooks/itinerary/useStanding'
import { useClock } from '@/hooks/useNow'
import { leaveText, otherDayName } from '@/utils/plan/leaving'
import type { Option } from '@/utils/plan/options'

const TONES = { in_time: 'accent', left: 'faint', on_the_way: 'accent', too_late: 'warn' } as const

/** How long the rider has, or the day of a trip that is further off. */
export const LeaveTag = ({ option }: { option: Option }) => {
  const standing = useStanding(option)
  const label = useClock(
    (now) => leaveText(option, standing, now) ?? otherDayName(option, now, now),
  )
  return label && !option.broken ? (
    <Tag
      label={label}
      solid={TONES[standing] === 'accent'}
      tone={TONES[standing]}
    />
  ) : null
}
