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
  const clear = () => {
    setTyped('')
    forgetRoute()
  }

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
          onChangeText={setTyped}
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
