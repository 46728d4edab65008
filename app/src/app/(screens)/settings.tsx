import { useTranslation } from 'react-i18next'

import { AccountSection } from '@/components/account/AccountSection'
import { Divider } from '@/components/kit/Divider'
import { Header } from '@/components/kit/Header'
import { Screen } from '@/components/kit/Screen'
import { StorageBanner } from '@/components/saved/StorageBanner'
import { ClearData } from '@/components/settings/ClearData'
import { Credits } from '@/components/settings/Credits'
import { Preferences } from '@/components/settings/Preferences'

const SettingsScreen = () => {
  const { t } = useTranslation('settings')
  return (
    <Screen header={<Header title={t('title')} />}>
      <StorageBanner />
      <Preferences />
      <Divider />
      <AccountSection />
      <Divider />
      <ClearData />
      <Divider />
      <Credits />
    </Screen>
  )
}

export default SettingsScreen
