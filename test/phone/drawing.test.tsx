import { HOUR_MS } from '@halfpast/contract/time'
import { QueryClientProvider, skipToken } from '@tanstack/react-query'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { getLinkingURL } from 'expo-linking'
import { getCurrentPositionAsync } from 'expo-location'

import { queryClient } from '@/api/queryClient'
import { positionQuery } from '@/hooks/location/locate'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useHeadStart } from '@/hooks/map/useHeadStart'
import { InFrontContext } from '@/hooks/useInFront'
import { useLiveQuery } from '@/hooks/useLiveQuery'
import { useClock } from '@/hooks/useNow'
import { useShared } from '@/hooks/useShared'

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}))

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

test.each([
  ['where they were', {}, 0],
  ['3 m off, as a still phone wanders', { heading: 40, latitude: -34.92853, speed: 0.1 }, 0],
  ['20 m on', { latitude: -34.92868 }, 1],
  ['pulling away', { speed: 2 }, 1],
])('a poll that finds the rider %s, with %j, draws %i times', async (_, change, times) => {
  const draw = jest.fn(useRiderLocation)
  const { result } = renderHook(draw, onScreen())
  await waitFor(() => expect(result.current.status).toBe('found'))
  draw.mockClear()

  const fix = await getCurrentPositionAsync()
  getCurrentPositionAsync.mockResolvedValueOnce({ ...fix, coords: { ...fix.coords, ...change } })
  await act(async () => {
    await queryClient.refetchQueries(positionQuery)
    await new Promise((resolve) => setTimeout(resolve))
  })
  expect(queryClient.getQueryState(positionQuery.queryKey).dataUpdateCount).toBe(2)
  expect(draw).toHaveBeenCalledTimes(times)
})

test.each([
  ['the phone has slept', HOUR_MS],
  ['the clock was put back', -HOUR_MS],
])('a position from before %s is dropped while the next is awaited', async (_, jumpMs) => {
  jest.useFakeTimers()
  const { result } = renderHook(useRiderLocation, onScreen())
  await waitFor(() => expect(result.current.status).toBe('found'))
  void queryClient.prefetchQuery({ ...positionQuery, queryFn: () => new Promise(() => {}) })

  jest.setSystemTime(Date.now() + jumpMs)
  await act(() => jest.advanceTimersByTimeAsync(1000))
  expect(result.current).toMatchObject({ position: null, status: 'finding' })
})

test.each([
  [null, true],
  ['halfpast:///', true],
  ['http://127.0.0.1:8081/', true],
  ['halfpast://groups', false],
  ['halfpast://stop/6665', false],
  ['http://127.0.0.1:8081/groups', false],
])("a start from the link %s looks for the map's departures: %s", (link, looks) => {
  Constants.executionEnvironment = 'bare'
  getLinkingURL.mockReturnValueOnce(link)
  renderHook(useHeadStart)

  expect(queryClient.isFetching() > 0).toBe(looks)
})

test('the time stands between ticks, but not after the phone has slept', () => {
  jest.useFakeTimers({ now: 60_000 })
  const { rerender, result } = renderHook(() => useClock((now) => now))
  const readAfter = (step) => {
    act(() => void step())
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

test('a value that never equals itself is not drawn over and over', () => {
  const draw = jest.fn(() => useShared({ at: new Date(0), minutes: NaN }))
  const { rerender, result } = renderHook(draw)

  rerender()
  expect(result.current).toEqual({ at: new Date(0), minutes: NaN })
  expect(draw).toHaveBeenCalledTimes(2)
})
