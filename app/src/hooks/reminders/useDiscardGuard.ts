import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { goBack } from '@/navigation/goBack'
import { confirmSheet } from '@/navigation/sheets'

/**
 * Holds back any way of leaving a changed form until the rider has answered a question. Gives the way
 * to leave unasked.
 */
export const useDiscardGuard = (isChanged: boolean) => {
  const { t } = useTranslation('saved')
  const navigation = useNavigation()
  const mayLeave = useRef(false)

  usePreventRemove(isChanged, ({ data: { action } }) => {
    const proceed = () => navigation.dispatch(action)
    if (mayLeave.current) return proceed()
    confirmSheet.open({
      body: t('editor.discardHint'),
      confirmLabel: t('editor.discard'),
      onDone: proceed,
      title: t('editor.discardQuestion'),
    })
  })

  return () => {
    mayLeave.current = true
    goBack()
  }
}
