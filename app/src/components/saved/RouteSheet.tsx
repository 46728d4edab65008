import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Chip } from '@/components/kit/Chip'
import { Divider } from '@/components/kit/Divider'
import { LabelSheet } from '@/components/saved/LabelSheet'
import { useAlerts } from '@/stores/alerts'
import { moveRoute, patchRoute, useSavedRoutes } from '@/stores/savedRoutes'
import type { SavedRoute } from '@/utils/saved/savedRoute'

interface Props {
  route: SavedRoute
  open: boolean
  onClose: () => void
  onDelete: () => void
}

/** Renames a route, and offers what the list's gestures do as plain buttons. */
export const RouteSheet = ({
  onClose,
  onDelete,
  open,
  route: { id, label, sortIndex, firstRide },
}: Props) => {
  const { t } = useTranslation('saved')
  const isLast = useSavedRoutes(({ routes }) => routes.at(-1)?.id === id)
  const count = useAlerts(({ alerts }) => alerts.filter((each) => each.savedRouteId === id).length)

  const setAlert = () => router.push({ params: { savedRouteId: id }, pathname: '/alert' })
  const closing = (action: () => void) => () => {
    onClose()
    action()
  }

  return (
    <LabelSheet
      label={label}
      onClose={onClose}
      onSave={(typed) => patchRoute(id, { label: typed })}
      open={open}
      title={t('routes.edit')}
    >
      <Divider />
      <View className="flex-row flex-wrap gap-2">
        <Chip
          className="w-full"
          disabled={!firstRide}
          icon="bell"
          label={t('routes.setAlert')}
          onPress={closing(setAlert)}
        />
        <Chip
          className="grow"
          disabled={sortIndex === 0}
          icon="arrow-up"
          label={t('routes.moveUp')}
          onPress={closing(() => moveRoute(id, sortIndex - 1))}
        />
        <Chip
          className="grow"
          disabled={isLast}
          icon="arrow-down"
          label={t('routes.moveDown')}
          onPress={closing(() => moveRoute(id, sortIndex + 1))}
        />
      </View>
      <Button
        icon="trash-2"
        label={t('routes.deleteWith', { count })}
        onPress={closing(onDelete)}
        variant="danger"
      />
    </LabelSheet>
  )
}
