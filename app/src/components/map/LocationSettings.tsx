import { Button } from '@/components/kit/Button'
import type { RiderLocation } from '@/hooks/location/useRiderLocation'
import { useSystemSettings } from '@/hooks/useSystemSettings'

/** The way to system settings, if that is where a problem with the rider's location is mended. */
export const LocationSettings = ({ problem }: { problem: RiderLocation['status'] | null }) => {
  const toSettings = useSystemSettings()
  if (problem !== 'denied' && problem !== 'approximate') return null

  return (
    <Button
      variant="plain"
      {...toSettings}
    />
  )
}
