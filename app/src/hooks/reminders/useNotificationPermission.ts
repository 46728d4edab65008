import { useQuery, useQueryClient } from '@tanstack/react-query'

import { usePlatform } from '@/platform/platform'

const queryKey = ['notification-permission']

/** Checked again whenever the rider comes back, perhaps from the system's settings. */
export const useNotificationPermission = () => {
  const { notifier } = usePlatform()
  const queryClient = useQueryClient()
  const { data: permission, refetch } = useQuery({ queryKey, queryFn: notifier.permission })

  return {
    permission,
    ask: async () => {
      queryClient.setQueryData(queryKey, await notifier.requestPermission())
    },
    openSettings: async () => {
      await notifier.openSettings()
      await refetch()
    },
  }
}
