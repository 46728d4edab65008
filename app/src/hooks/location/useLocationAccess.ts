import { queryOptions, useQuery } from '@tanstack/react-query'
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location'

let hasAsked = false

// Once "Only this time" has run out, Android calls the permission denied but lets the app ask again.
const checkAccess = async () => {
  const { canAskAgain, granted } = await getForegroundPermissionsAsync()
  if (granted || !canAskAgain || hasAsked) return granted
  hasAsked = true
  return (await requestForegroundPermissionsAsync()).granted
}

export const accessQuery = queryOptions({ queryFn: checkAccess, queryKey: ['location', 'access'] })

/** Asks once a launch, and looks again on each return to the app, perhaps from system settings. */
export const useLocationAccess = () => {
  const { data, isPending } = useQuery(accessQuery)
  if (isPending) return 'asking'
  return data ? 'granted' : 'denied'
}
