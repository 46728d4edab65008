import { useQuery } from '@tanstack/react-query'

import { profileQuery } from '@/api/account'
import { useToken } from '@/hooks/account/useToken'

export const useProfile = () => {
  const token = useToken()
  const { data, error, refetch } = useQuery({ ...profileQuery, enabled: Boolean(token) })
  return { data: token ? data : undefined, error, refetch, signedOut: token === null }
}
