import { useQuery } from '@tanstack/react-query'
import {
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location'

const checkAccess = async () => {
  const { granted, status } = await getForegroundPermissionsAsync()
  if (status !== PermissionStatus.UNDETERMINED) return granted
  return (await requestForegroundPermissionsAsync()).granted
}

/** Asks once, and looks again on each return to the app, perhaps from system settings. */
export const useLocationAccess = () => {
  const { data, isPending } = useQuery({ queryFn: checkAccess, queryKey: ['location', 'access'] })
  if (isPending) return 'asking'
  return data ? 'granted' : 'denied'
}
