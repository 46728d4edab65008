import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Appear } from '@/components/kit/Appear'
import { Button } from '@/components/kit/Button'
import { IconButton } from '@/components/kit/IconButton'
import { Text } from '@/components/kit/Text'
import { forgetDeleted, restoreRoute, useDeletedRoutes } from '@/stores/savedRoutes'
import { deletionText } from '@/utils/saved/routeText'

/** Each deletion can be undone until it is dismissed or the app is closed. */
export const DeletedRoutes = () => {
  const { t } = useTranslation('saved')
  const deleted = useDeletedRoutes((state) => state.deleted)
  if (deleted.length === 0) return null

  return (
    <View className="border-line max-h-40 border-t">
      <ScrollView contentContainerClassName="py-1">
        {[...deleted].reverse().map((deletion) => (
          <Appear key={deletion.route.id}>
            <View
              className="flex-row items-center pr-2 pl-4"
              role="status"
            >
              <Text
                className="flex-1"
                size="detail"
              >
                {deletionText(deletion)}
              </Text>
              <Button
                label={t('routes.undo')}
                onPress={() => restoreRoute(deletion)}
                variant="plain"
              />
              <IconButton
                icon="x"
                label={t('routes.dismiss')}
                onPress={() => forgetDeleted(deletion.route.id)}
                tone="faint"
              />
            </View>
          </Appear>
        ))}
      </ScrollView>
    </View>
  )
}
