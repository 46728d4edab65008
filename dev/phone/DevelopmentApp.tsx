import { phoneNotifier } from '@/platform/phone/notifier'
import { startPhone } from '@/platform/phone/startPhone'
import { Root } from '@/Root'

import { createLocalPushGateway } from './localPushGateway'
import { PlaceholderAd } from './PlaceholderAd'

const platform = startPhone({
  AdSlot: PlaceholderAd,
  pushGateway: createLocalPushGateway(phoneNotifier),
})

export const DevelopmentApp = () => <Root platform={platform} />
