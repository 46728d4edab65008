import { clockTime } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/kit/Card'
import { Heading } from '@/components/kit/Heading'
import { ListRow } from '@/components/kit/ListRow'
import { Loaded } from '@/components/kit/Loaded'
import { Skeleton } from '@/components/kit/Skeleton'
import { Text } from '@/components/kit/Text'
import { Freshness } from '@/components/transit/Freshness'
import { LiveScope } from '@/components/transit/LiveScope'
import { useComingReminders } from '@/hooks/reminders/useComingReminders'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'
import { runKey } from '@/utils/runs'
import { dayText } from '@/utils/timeText'

const SHOWN = 3

export const ReminderPreview = ({ alert }: { alert: DepartureAlert }) => {
  const { t } = useTranslation('saved')
  const query = useComingReminders(alert, SHOWN)

  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Heading>{t('editor.preview')}</Heading>
        {query.outdated && (
          <LiveScope query={query.schedule}>
            <Freshness />
          </LiveScope>
        )}
      </View>
      <Loaded
        query={query}
        skeleton={<Skeleton rows={SHOWN} />}
      >
        {(reminders) => (
          <View>
            {reminders.map(({ fireAt, service }) => (
              <ListRow
                key={runKey(service)}
                detail={t('editor.previewRow', {
                  headsign: service.headsign,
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
              {t(reminders.length > 0 ? 'editor.previewHint' : 'editor.previewEmpty')}
            </Text>
          </View>
        )}
      </Loaded>
    </Card>
  )
}
