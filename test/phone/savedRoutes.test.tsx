import { QueryClientProvider } from '@tanstack/react-query'
import { renderHook } from '@testing-library/react-native'

import { queryClient } from '@/api/queryClient'
import { useReminderSync } from '@/hooks/reminders/useReminderSync'
import { PlatformContext } from '@/platform/platform'
import { renewRouteSchedules } from '@/reminders/schedules'

jest.mock('@/reminders/schedules', () => ({
  ...jest.requireActual('@/reminders/schedules'),
  renewRouteSchedules: jest.fn(async () => {}),
}))

test("a search that ends before the phone says whether it may notify still keeps its route's timetable", async () => {
  const notifier = { onOpen: () => () => {}, permission: () => new Promise(() => {}) }
  const wrapper = ({ children }) => (
    <PlatformContext value={{ notifier }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </PlatformContext>
  )
  renderHook(useReminderSync, { wrapper })
  expect(renewRouteSchedules).not.toHaveBeenCalled()

  await queryClient.fetchQuery({ queryFn: async () => ({}), queryKey: ['plan', 'work'] })
  expect(renewRouteSchedules).toHaveBeenCalledTimes(1)
})
