import { QueryClientProvider, skipToken } from '@tanstack/react-query'
import { act, renderHook, waitFor } from '@testing-library/react-native'

import { queryClient } from '@/api/queryClient'
import { positionQuery } from '@/hooks/location/locate'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { InFrontContext } from '@/hooks/useInFront'
import { useLiveQuery } from '@/hooks/useLiveQuery'
import { useClock } from '@/hooks/useNow'
import { useShared } from '@/hooks/useShared'

const onScreen = (inFront = true) => ({
  wrapper: ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <InFrontContext value={inFront}>{children}</InFrontContext>
    </QueryClientProvider>
  ),
})

beforeEach(() => queryClient.clear())
afterEach(() => jest.useRealTimers())

test('a new question is sent while its screen is being drawn, and only once', async () => {
  const queryFn = jest.fn(async () => 'answer')
  const sentByThen = []
  const { result } = renderHook(() => {
    const query = useLiveQuery({ queryFn, queryKey: ['question'] })
    sentByThen.push(queryFn.mock.calls.length)
    return query
  }, onScreen())

  await waitFor(() => expect(result.current.data).toBe('answer'))
  expect(new Set(sentByThen)).toEqual(new Set([1]))
})

test.each([
  ['on a hidden screen', false, {}],
  ['that is switched off', true, { enabled: false }],
  ['that is not yet whole', true, { queryFn: skipToken }],
])('a question %s is not sent', (_, inFront, options) => {
  renderHook(
    () => useLiveQuery({ queryFn: async () => 'answer', queryKey: ['question'], ...options }),
    onScreen(inFront),
  )

  expect(queryClient.getQueryState(['question'])).toMatchObject({
    fetchStatus: 'idle',
    status: 'pending',
  })
})

test('a poll that finds the rider where they were draws nothing', async () => {
  const draw = jest.fn(useRiderLocation)
  const { result } = renderHook(draw, onScreen())
  await waitFor(() => expect(result.current.status).toBe('found'))
  draw.mockClear()

  await act(async () => {
    await queryClient.refetchQueries(positionQuery)
    await new Promise((resolve) => setTimeout(resolve))
  })
  expect(queryClient.getQueryState(positionQuery.queryKey).dataUpdateCount).toBe(2)
  expect(draw).not.toHaveBeenCalled()
})

test('the time stands between ticks, but not after the phone has slept', () => {
  jest.useFakeTimers({ now: 60_000 })
  const { rerender, result } = renderHook(() => useClock((now) => now))
  const readAfter = (step) => {
    void act(step)
    rerender()
    return result.current
  }

  expect(readAfter(() => jest.advanceTimersByTime(900))).toBe(60_000)
  expect(readAfter(() => jest.advanceTimersByTime(200))).toBe(61_000)
  expect(readAfter(() => jest.setSystemTime(3_600_000))).toBe(3_600_000)
})

test('what is worked out afresh keeps the parts that have not changed', () => {
  const initialProps = [{ minutes: 4 }, { minutes: 9 }]
  const { rerender, result } = renderHook(useShared, { initialProps })

  rerender([{ minutes: 4 }, { minutes: 9 }])
  expect(result.current).toBe(initialProps)
  rerender([{ minutes: 4 }, { minutes: 8 }])
  expect(result.current[0]).toBe(initialProps[0])
  expect(result.current[1]).toEqual({ minutes: 8 })
})
