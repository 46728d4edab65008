import { phoneNotifier } from '@/platform/phone/notifier'
import { startPhone } from '@/platform/phone/startPhone'
import { Root } from '@/Root'

import { createLocalPushGateway } from './localPushGateway'
import { PlaceholderAd } from './PlaceholderAd'

const phone = startPhone({
  AdSlot: PlaceholderAd,
  pushGateway: createLocalPushGateway(phoneNotifier),
})

// A phone uses passkeys only with an https domain that vouches for the app.
const platform = { ...phone, passkeys: { ...phone.passkeys, isSupported: () => false } }

export const DevelopmentApp = () => <Root platform={platform} />
