import 'tsx/cjs'
import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins'

import { halfpastConfig } from '../../app/app.config'

/** Apple gives an id to the first team that signs with it, so this must never be the release's. */
const APP_ID = process.env.DEV_APP_ID || 'au.halfpast.dev'

/** expo-notifications asks for push, which a free Apple team cannot sign. Local ones need none. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults['aps-environment']
    return plist
  })

export default withoutPush({
  ...halfpastConfig('../../app/src/assets', APP_ID),
  experiments: { reactCompiler: true },
})
