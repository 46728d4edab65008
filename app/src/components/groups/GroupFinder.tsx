import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDebounce } from 'use-debounce'

import { Matches } from '@/components/groups/Matches'
import { OwnGroups } from '@/components/groups/OwnGroups'
import { IconButton } from '@/components/kit/IconButton'
import { Input } from '@/components/kit/Input'
import { useAskedRoute } from '@/hooks/groups/useAskedRoute'

const TYPING_PAUSE_MS = 200

export const GroupFinder = () => {
  const { t } = useTranslation('groups')
  const { forgetRoute, routeId } = useAskedRoute()
  const [typed, setTyped] = useState('')
  const [text] = useDebounce(typed.trim(), TYPING_PAUSE_MS)
  const search = typed && text ? { text } : routeId && { routeId }

  // The later of the two wins: typing forgets the route, and a route that is asked for clears the text.
  const type = (value: string) => {
    setTyped(value)
    if (routeId) forgetRoute()
  }
  const [lastRouteId, setLastRouteId] = useState(routeId)
  if (routeId !== lastRouteId) {
    setLastRouteId(routeId)
    if (routeId) setTyped('')
  }
  const clear = () => type('')

  return (
    <>
      <View className="flex-row items-center gap-1">
        <Input
          autoCorrect={false}
          className="flex-1"
          enterKeyHint="search"
          label={t('list.search')}
          labelHidden
          maxLength={100}
          onChangeText={type}
          placeholder={t('list.searchPlaceholder')}
          value={typed}
        />
        {typed || routeId ? (
          <IconButton
            icon="x"
            label={t('list.clear')}
            onPress={clear}
          />
        ) : null}
      </View>
      {search ? (
        <Matches
          onEntered={clear}
          search={search}
        />
      ) : (
        <OwnGroups />
      )}
    </>
  )
}
