import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Chip } from '@/components/kit/Chip'
import { Loaded } from '@/components/kit/Loaded'
import { Sheet } from '@/components/kit/Sheet'
import { MODE_ICONS } from '@/constants/modes'
import { useStopRoutes } from '@/hooks/stop/useStopRoutes'

export const BoardActions = ({ stopId }: { stopId: string }) => {
  const { t } = useTranslation('stop')
  const routes = useStopRoutes(stopId)
  const [choosing, setChoosing] = useState(false)
  const onlyRoute = routes.data?.length === 1 ? routes.data[0] : undefined

  const askForGroup = (routeId: string) => {
    setChoosing(false)
    router.dismissTo({ params: { routeId }, pathname: '/groups' })
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        icon="bell"
        label={t('setAlert')}
        onPress={() => router.push({ params: { stopId }, pathname: '/alert' })}
      />
      <Button
        className="grow"
        icon="users"
        label={t('openGroup')}
        onPress={() => (onlyRoute ? askForGroup(onlyRoute.id) : setChoosing(true))}
        variant="soft"
      />
      <Sheet
        onClose={() => setChoosing(false)}
        open={choosing}
        title={t('chooseGroup')}
      >
        <Loaded query={routes}>
          {(choices) => (
            <View className="flex-row flex-wrap gap-2">
              {choices.map(({ id, mode, name }) => (
                <Chip
                  key={id}
                  icon={MODE_ICONS[mode]}
                  label={name}
                  onPress={() => askForGroup(id)}
                />
              ))}
            </View>
          )}
        </Loaded>
      </Sheet>
    </View>
  )
}
