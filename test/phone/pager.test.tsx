import { fireEvent, render, screen } from '@testing-library/react-native'
import { ScrollView } from 'react-native'

import { Pager } from '@/components/itinerary/Pager'

test('a swipe is not undone when the new heading changes the height of the pages', () => {
  const onTurn = jest.fn()
  render(
    <Pager
      onTurn={onTurn}
      pages={[null, null, null]}
      shownAt={0}
    />,
  )
  const pager = screen.UNSAFE_getByType(ScrollView)
  const size = { height: 300, width: 390 }

  fireEvent(pager, 'layout', { nativeEvent: { layout: size } })
  fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: 250 }, layoutMeasurement: size } })
  fireEvent(pager, 'contentSizeChange', 3 * 390, 270)

  expect(onTurn.mock.calls).toEqual([[1]])
  expect(pager.instance.scrollTo).not.toHaveBeenCalledWith({ animated: false, x: 0 })
  expect(pager.instance.scrollTo).toHaveBeenLastCalledWith({ animated: false, x: 390 })
})
