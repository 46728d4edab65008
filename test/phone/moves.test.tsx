import { Sheet } from '@lodev09/react-native-true-sheet/navigation/expo-router'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import { ExpoRoot, router } from 'expo-router'
import { useLayoutEffect } from 'react'
import { ScreenStackItem } from 'react-native-screens'

import { request } from '@/api/client'
import { queryClient } from '@/api/queryClient'
import ScreenStack from '@/app/(screens)/_layout'
import { renderMoves } from '@/components/shell/renderMoves'
import { useFirstRequests } from '@/hooks/shell/useFirstRequests'
import { openStop } from '@/navigation/transit'

jest.mock('@/api/client', () => ({ request: jest.fn(async () => ({})) }))

let openStops = 0
/** How many Stop screens were drawn by the time that the router had answered each move. */
let answers = []

const Stop = () => {
  useLayoutEffect(() => {
    openStops++
    return () => {
      openStops--
    }
  }, [])
  return null
}

const Witness = (props) => {
  useLayoutEffect(() => void answers.push(openStops), [props.state])
  return renderMoves(props)
}

const Layout = () => {
  useFirstRequests()
  return <Sheet layout={(props) => <Witness {...props} />} />
}

const ROUTES = {
  './(screens)/_layout.tsx': ScreenStack,
  './(screens)/index.tsx': () => null,
  './(screens)/stop/[id].tsx': Stop,
  './_layout.tsx': Layout,
}
const context = Object.assign((key) => ({ default: ROUTES[key] }), {
  keys: () => Object.keys(ROUTES),
})

const move = async (step) => {
  answers = []
  await act(async () => step())
  return { atOnce: answers[0], inTheEnd: openStops }
}

beforeEach(async () => {
  render(<ExpoRoot context={context} />)
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)))
})

afterEach(() => queryClient.clear())

test("a stop's board is asked for by the move, without waiting for its screen to ask", async () => {
  await move(() => openStop('C'))
  await waitFor(() =>
    expect(request.mock.lastCall?.slice(1)).toMatchObject([
      '/departures',
      { searchParams: { stopId: 'C' } },
    ]),
  )
})

test('a move is drawn after its tap is answered', async () => {
  expect(await move(() => openStop('A'))).toEqual({ atOnce: 0, inTheEnd: 1 })
  expect(await move(() => openStop('B'))).toEqual({ atOnce: 1, inTheEnd: 2 })
  expect(await move(() => router.back())).toEqual({ atOnce: 2, inTheEnd: 1 })
})

test('a screen that is swiped away goes at once, as the native stack requires', async () => {
  const complain = jest.spyOn(console, 'error')
  await move(() => openStop('A'))
  const { onDismissed } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props

  expect(await move(() => onDismissed({ nativeEvent: { dismissCount: 1 } }))).toEqual({
    atOnce: 0,
    inTheEnd: 0,
  })
  expect(complain).not.toHaveBeenCalled()
})
