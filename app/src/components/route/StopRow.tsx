import type { RouteStop } from '@halfpast/contract/routeMap'
import { adelaideDate } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Tag } from '@/components/kit/Tag'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { NextTime } from '@/components/route/NextTime'
import { useToday } from '@/hooks/plan/useToday'
import { useIsListed } from '@/hooks/useCall'
import { useOutdated } from '@/hooks/useFreshness'
import { openStop } from '@/navigation/transit'
import { callMs } from '@/utils/calls/call'
import { presentCall, spokenCall } from '@/utils/calls/present'
import { dayName } from '@/utils/plan/wording'
import type { NextCall } from '@/utils/route/rows'

interface Props {
  stop: RouteStop
  /** Null when nothing is coming, and undefined until that is known. */
  next: NextCall | null | undefined
  isNearest: boolean
  changed: boolean
  timetableEnded: boolean
}

export const StopRow = ({ changed, isNearest, next, stop, timetableEnded }: Props) => {
  const { t } = useTranslation(['route', 'stop', 'trip'])
  const outdated = useOutdated()
  const isListed = useIsListed()
  const today = useToday()
  const call = next && isListed(next) ? next : null
  const date = call && adelaideDate(callMs(call))
  const day = date && date > today ? dayName(date, today) : null
  const notes = [
    stop.canBoard && call?.headsign
      ? t('to', { headsign: call.headsign })
      : stop.branch > 0 && t('someTrips'),
    !stop.canBoard && t('arrival'),
    stop.restriction && t(`stop:restriction.${stop.restriction}`),
    next === null && !timetableEnded && t('noService'),
  ].filter((note) => typeof note === 'string')
  const tags = [
    isNearest && ({ label: t('nearest'), tone: 'accent' } as const),
    changed && ({ label: t('trip:disrupted'), tone: 'warn' } as const),
  ].filter((tag) => tag !== false)
  const parts = [stop.name, ...tags.map(({ label }) => label), ...notes]
  const shown = call && presentCall(call, outdated)

  return (
    <Touchable
      aria-label={shown ? spokenCall(shown, [...parts, shown.time, day]) : parts.join(', ')}
      className="min-h-13.5 flex-1 flex-row items-center gap-3 py-1.5"
      onPress={() => openStop(stop.id)}
    >
      <View className="flex-1">
        <Text weight={isNearest ? 'semibold' : 'regular'}>{stop.name}</Text>
        {parts.length > 1 && (
          <View className="flex-row flex-wrap items-center gap-x-2">
            {tags.map((tag) => (
              <Tag
                key={tag.tone}
                {...tag}
              />
            ))}
            <Text
              className="shrink"
              size="detail"
              tone="faint"
            >
              {notes.join(' · ')}
            </Text>
          </View>
        )}
      </View>
      {call && (
        <NextTime
          call={call}
          day={day}
        />
      )}
    </Touchable>
  )
}
