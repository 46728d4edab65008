import { clockTime } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Banner } from '@/components/kit/Banner'
import { Card } from '@/components/kit/Card'
import { Heading } from '@/components/kit/Heading'
import { ListRow } from '@/components/kit/ListRow'
import { Loaded } from '@/components/kit/Loaded'
import { Skeleton } from '@/components/kit/Skeleton'
import { Text } from '@/components/kit/Text'
import { Freshness } from '@/components/transit/Freshness'
import { LiveScope } from '@/components/transit/LiveScope'
import { useComingReminders } from '@/hooks/reminders/useComingReminders'
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission'
import { useSchedule } from '@/hooks/reminders/useSchedule'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'
import { coversWeek, routeOf } from '@/utils/alerts/services'
import { runKey } from '@/utils/runs'
import { dayText } from '@/utils/timeText'

const SHOWN = 3

interface Props {
  alert: DepartureAlert
  onEnable: () => void
}

export const ReminderPreview = ({ alert, onEnable }: Props) => {
  const { t } = useTranslation('saved')
  const { permission } = useNotificationPermission()
  const query = useSchedule(alert)
  const reminders = useComingReminders(alert, query.data, SHOWN)
  const hint = reminders.length > 0 ? 'editor.previewHint' : 'editor.previewEmpty'

  if (permission === 'denied') return null
  if (!alert.enabled)
    return (
      <Banner
        action={{ label: t('editor.switchOn'), onPress: onEnable }}
        icon="bell-off"
        text={t('editor.off')}
      />
    )

  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Heading>{t('editor.preview')}</Heading>
        {query.outdated && (
          <LiveScope query={query}>
            <Freshness />
          </LiveScope>
        )}
      </View>
      <Loaded
        query={query}
        skeleton={<Skeleton rows={SHOWN} />}
      >
        {(schedule) => (
          <View>
            {reminders.map(({ fireAt, service }) => (
              <ListRow
                key={runKey(service)}
                detail={t('editor.previewRow', {
                  headsign: service.headsign,
                  route: routeOf(service, alert).name,
                  time: clockTime(service.leavesAt),
                })}
                icon="bell"
                title={`${dayText(fireAt)} ${clockTime(fireAt)}`}
              />
            ))}
            <Text
              size="detail"
              tone="faint"
            >
              {t(coversWeek(schedule) ? hint : 'editor.previewPartial')}
            </Text>
          </View>
        )}
      </Loaded>
    </Card>
  )
}
