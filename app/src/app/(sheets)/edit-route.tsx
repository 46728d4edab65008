import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Chip } from '@/components/kit/Chip'
import { Divider } from '@/components/kit/Divider'
import { sheetRoute, type SheetProps } from '@/components/kit/sheetRoute'
import { LabelSheet } from '@/components/saved/LabelSheet'
import { editRouteSheet, type RouteEdit, setAlertOnRoute } from '@/navigation/saved'
import { useAlerts } from '@/stores/alerts'
import { moveRoute, useSavedRoutes } from '@/stores/savedRoutes'

/** Renames a route, and offers what the list's gestures do as plain buttons. */
const EditRouteSheet = ({ close, onDelete, route, ...naming }: SheetProps<RouteEdit>) => {
  const { firstRide, id, sortIndex } = route
  const { t } = useTranslation('saved')
  const isLast = useSavedRoutes(({ routes }) => routes.at(-1)?.id === id)
  const count = useAlerts(({ alerts }) => alerts.filter((each) => each.savedRouteId === id).length)

  return (
    <LabelSheet
      {...naming}
      close={close}
      title={t('routes.edit')}
    >
      <Divider />
      <View className="flex-row flex-wrap gap-2">
        <Chip
          className="w-full"
          disabled={!firstRide}
          icon="bell"
          label={t('routes.setAlert')}
          onPress={() => close(() => setAlertOnRoute(route))}
        />
        <Chip
          className="grow"
          disabled={sortIndex === 0}
          icon="arrow-up"
          label={t('routes.moveUp')}
          onPress={() => close(() => moveRoute(id, sortIndex - 1))}
        />
        <Chip
          className="grow"
          disabled={isLast}
          icon="arrow-down"
          label={t('routes.moveDown')}
          onPress={() => close(() => moveRoute(id, sortIndex + 1))}
        />
      </View>
      <Button
        icon="trash-2"
        label={t('routes.deleteWith', { count })}
        onPress={() => close(onDelete)}
        variant="danger"
      />
    </LabelSheet>
  )
}

export default sheetRoute(editRouteSheet, EditRouteSheet)
