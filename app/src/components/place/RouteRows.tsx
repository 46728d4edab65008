import type { FoundRoute } from '@halfpast/contract/places'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/kit/Button'
import { ListRow } from '@/components/kit/ListRow'
import { RoutePill } from '@/components/transit/RoutePill'
import { openRoute } from '@/navigation/transit'

/** Leaves room above the keyboard for the first places. */
const FIRST_ROUTES = 4

export const RouteRows = ({ routes }: { routes: FoundRoute[] }) => {
  const { t } = useTranslation('plan')
  const [unfolded, setUnfolded] = useState<FoundRoute[]>()
  const shown = unfolded === routes ? routes : routes.slice(0, FIRST_ROUTES)

  return (
    <>
      {shown.map((route) => (
        <ListRow
          key={route.id}
          detail={route.detail}
          leading={<RoutePill route={route} />}
          onPress={() => openRoute(route.id)}
          title={route.title}
        />
      ))}
      {shown.length < routes.length && (
        <Button
          className="self-start"
          label={t('picker.allRoutes', { total: routes.length })}
          onPress={() => setUnfolded(routes)}
          variant="plain"
        />
      )}
    </>
  )
}
