import {
  addDays,
  adelaideDate,
  adelaideInstant,
  clockTime,
  MINUTE_MS,
} from '@halfpast/contract/time'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Afterwards } from '@/components/kit/Afterwards'
import { Button } from '@/components/kit/Button'
import { Divider } from '@/components/kit/Divider'
import { IconButton } from '@/components/kit/IconButton'
import { ListRow } from '@/components/kit/ListRow'
import { Segmented } from '@/components/kit/Segmented'
import { Text } from '@/components/kit/Text'
import { useNow } from '@/hooks/useNow'
import { usePlatform } from '@/platform/platform'
import { comingDate } from '@/utils/plan/comingDate'
import { askedTimeMs, NOW, type When } from '@/utils/plan/journey'
import { dayName } from '@/utils/plan/wording'

const KINDS = ['now', 'depart', 'arrive'] as const
const STEP_MS = 5 * MINUTE_MS

interface Props {
  initial: When
  forBoard?: boolean
  onDone: (when: When) => void
}

export const WhenForm = ({ forBoard, initial, onDone }: Props) => {
  const { t } = useTranslation(['plan', 'stop'])
  const { TimePicker } = usePlatform()
  const nowMs = useNow(STEP_MS)
  const today = adelaideDate(nowMs)
  const startMs = askedTimeMs({ when: initial }, nowMs + STEP_MS)
  const startDate = adelaideDate(startMs)
  const [draft, setDraft] = useState({
    // Until the rider picks a day, it follows from the time.
    date: startDate === comingDate(clockTime(startMs), nowMs) ? null : startDate,
    kind: initial.kind,
    time: clockTime(startMs),
  })
  const { kind, time } = draft
  const date = draft.date ?? comingDate(time, nowMs)

  // Touching the day or the time can only mean that the rider is not leaving now.
  const move = (to: Partial<typeof draft>) =>
    setDraft({ ...draft, kind: kind === 'now' ? 'depart' : kind, ...to })

  return (
    <>
      <Segmented
        label={t('when.title')}
        onChange={(chosen) => move({ kind: chosen })}
        options={KINDS.filter((value) => !forBoard || value !== 'arrive').map((value) => ({
          label: t(`when.kinds.${value}`),
          value,
        }))}
        value={kind}
      />
      <View>
        <ListRow
          title={t('when.day')}
          trailing={
            <View className="bg-surface flex-row items-center rounded-xl">
              <IconButton
                disabled={date <= today}
                icon="chevron-left"
                label={t('when.dayBefore')}
                onPress={() => move({ date: addDays(date, -1) })}
              />
              <Text
                aria-live="polite"
                className="min-w-24 text-center"
                weight="medium"
              >
                {dayName(date, today)}
              </Text>
              <IconButton
                icon="chevron-right"
                label={t('when.dayAfter')}
                onPress={() => move({ date: addDays(date, 1) })}
              />
            </View>
          }
        />
        <Divider />
        <ListRow
          detail={t('when.zone')}
          title={t('when.time')}
          trailing={
            <View className="min-h-11 justify-center">
              <Afterwards>
                <TimePicker
                  label={t('when.time')}
                  onChange={(chosen) => move({ time: chosen })}
                  value={time}
                />
              </Afterwards>
            </View>
          }
        />
      </View>
      <Button
        label={t(forBoard ? 'stop:show' : 'when.done')}
        onPress={() => onDone(kind === 'now' ? NOW : { atMs: adelaideInstant(date, time), kind })}
      />
    </>
  )
}
