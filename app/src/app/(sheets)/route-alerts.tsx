import type { ServiceAlert } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'

import { Sheet } from '@/components/kit/Sheet'
import { sheetRoute, type SheetProps } from '@/components/kit/sheetRoute'
import { ServiceAlerts } from '@/components/transit/ServiceAlerts'
import { routeAlertsSheet } from '@/navigation/route'

const RouteAlertsSheet = ({ alerts }: SheetProps<{ alerts: ServiceAlert[] }>) => {
  const { t } = useTranslation('route')
  return (
    <Sheet title={t('alerts')}>
      <ServiceAlerts alerts={alerts} />
    </Sheet>
  )
}

export default sheetRoute(routeAlertsSheet, RouteAlertsSheet)
