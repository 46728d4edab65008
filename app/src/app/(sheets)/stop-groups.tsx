import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/kit/Chip'
import { Loaded } from '@/components/kit/Loaded'
import { Sheet } from '@/components/kit/Sheet'
import { sheetRoute, type SheetProps } from '@/components/kit/sheetRoute'
import { MODE_ICONS } from '@/constants/modes'
import { useStopRoutes } from '@/hooks/stop/useStopRoutes'
import { openRouteGroup, stopGroupsSheet } from '@/navigation/groups'

const StopGroupsSheet = ({ close, stopId }: SheetProps<{ stopId: string }>) => {
  const { t } = useTranslation('stop')
  const routes = useStopRoutes(stopId)

  return (
    <Sheet title={t('chooseGroup')}>
      <Loaded query={routes}>
        {(choices) => (
          <View className="flex-row flex-wrap gap-2">
            {choices.map(({ id, mode, name }) => (
              <Chip
                key={id}
                icon={MODE_ICONS[mode]}
                label={name}
                onPress={() => close(() => openRouteGroup(id))}
              />
            ))}
          </View>
        )}
      </Loaded>
    </Sheet>
  )
}

export default sheetRoute(stopGroupsSheet, StopGroupsSheet)
