import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/kit/EmptyState'
import { Header } from '@/components/kit/Header'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'

/** The editor with no ride, unless a `search` finds one. */
export const NothingToWatch = ({ search }: { search?: UseQueryResult }) => {
  const { t } = useTranslation('saved')
  const nothing = (
    <EmptyState
      body={t('editor.goneHint')}
      icon="bell-off"
      title={t('editor.gone')}
    />
  )

  return (
    <Screen header={<Header title={t('editor.new')} />}>
      {search ? <Loaded query={search}>{() => nothing}</Loaded> : nothing}
    </Screen>
  )
}
