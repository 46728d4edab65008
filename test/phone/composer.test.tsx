import { QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook } from '@testing-library/react-native'

import { ApiRefusal, failureText } from '@/api/failures'
import { sendPost } from '@/api/groupActions'
import { queryClient } from '@/api/queryClient'
import { useComposer } from '@/hooks/groups/useComposer'
import '@/translations/i18n'

jest.mock('@/api/groupActions', () => ({ sendPost: jest.fn() }))
jest.mock('expo-crypto', () => require('node:crypto'))

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
)

const OFFLINE = new TypeError('Network request failed')
const TOO_SOON = new ApiRefusal(429, { error: { message: 'Too soon', retryAfterSec: 30 } })

test.each([
  [failureText(OFFLINE), OFFLINE],
  ['Wait 30 s before posting again.', TOO_SOON],
])('a post that fails between two ticks of the clock says "%s"', async (words, failure) => {
  jest.useFakeTimers()
  const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))
  sendPost.mockRejectedValue(failure)
  const { result } = renderHook(() => useComposer('group', { userId: 'rider' }), { wrapper })
  await pass(1000)

  await act(async () => result.current.setText('Packed today'))
  await pass(500)
  await act(async () => result.current.send())
  await pass(10)
  expect(result.current.problem).toBe(words)
})
