import type { ServiceAlert } from '@halfpast/contract/live'

import { defineSheet } from '@/navigation/defineSheet'

export const routeAlertsSheet = defineSheet<{ alerts: ServiceAlert[] }>('/route-alerts')
