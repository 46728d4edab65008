import { QueryClientProvider } from '@tanstack/react-query'

import { queryClient } from '@/api/queryClient'
import { Deferred } from '@/components/kit/Deferred'
import { useHeadStart } from '@/hooks/map/useHeadStart'
import { Navigator } from '@/Navigator'
import { PlatformContext, type Platform } from '@/platform/platform'
import '@/atStart'

import '@/global.css'

/** The first departures are asked for before anything is drawn, and travel while it is. */
export const Root = ({ platform }: { platform: Platform }) => {
  useHeadStart()
  return (
    <PlatformContext value={platform}>
      <QueryClientProvider client={queryClient}>
        <Deferred>
          <Navigator />
        </Deferred>
      </QueryClientProvider>
    </PlatformContext>
  )
}
