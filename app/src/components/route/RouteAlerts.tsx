import { useTranslation } from 'react-i18next'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { useRouteAlerts } from '@/hooks/route/useRouteAlerts'
import { routeAlertsSheet } from '@/navigation/route'

/** The gravest alert in one line, which opens them all. */
export const RouteAlerts = ({ alertIds, routeId }: { routeId: string; alertIds?: string[] }) => {
  const { t } = useTranslation('route')
  const alerts = useRouteAlerts(routeId, alertIds)
  if (!alerts[0]) return null

  return (
    <Touchable
      className="bg-warn-soft flex-row items-center gap-3 rounded-xl px-3.5"
      onPress={() => routeAlertsSheet.open({ alerts })}
    >
      <Icon
        name="triangle-alert"
        size={18}
        tone="warn"
      />
      <Text
        className="flex-1"
        numberOfLines={1}
        size="detail"
        weight="medium"
      >
        {t('alertsCount', { count: alerts.length, header: alerts[0].header })}
      </Text>
      <Icon
        name="chevron-right"
        size={18}
      />
    </Touchable>
  )
}
