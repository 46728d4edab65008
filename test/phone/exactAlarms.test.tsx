import { QueryClientProvider } from '@tanstack/react-query'
import { fireEvent, render, screen } from '@testing-library/react-native'

import { queryClient } from '@/api/queryClient'
import { PermissionBanner } from '@/components/alerts/PermissionBanner'
import { PlatformContext } from '@/platform/platform'
import '@/translations/i18n'

test('a rider who opened the setting for exact alarms can still learn that reminders may be late', async () => {
  const notifier = { openAlarmSettings: jest.fn(async () => {}), permission: async () => 'granted' }
  render(
    <PlatformContext value={{ notifier }}>
      <QueryClientProvider client={queryClient}>
        <PermissionBanner />
      </QueryClientProvider>
    </PlatformContext>,
  )
  fireEvent.press(await screen.findByText('Open system settings'))
  fireEvent.press(await screen.findByText('Reminders can come late unless this is allowed.'))

  expect(notifier.openAlarmSettings).toHaveBeenCalledTimes(2)
})
