import { startPhone } from '@/platform/phone/startPhone'
import { Root } from '@/Root'

const platform = startPhone()

export const ReleaseApp = () => <Root platform={platform} />
