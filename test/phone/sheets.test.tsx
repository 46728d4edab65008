import '@/translations/i18n'
import { TrueSheet } from '@lodev09/react-native-true-sheet'
import { Sheet } from '@lodev09/react-native-true-sheet/navigation/expo-router'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { ExpoRoot, router } from 'expo-router'
import { TextInput } from 'react-native'

import ChoiceRoute from '@/app/(sheets)/choice'
import SaveRoute from '@/app/(sheets)/save-route'
import { saveRouteSheet } from '@/navigation/saved'
import { choiceSheet } from '@/navigation/sheets'

const ROUTES = {
  './_layout.tsx': () => (
    <Sheet>
      <Sheet.Screen name="index" />
    </Sheet>
  ),
  './choice.tsx': ChoiceRoute,
  './index.tsx': () => null,
  './save-route.tsx': SaveRoute,
}
const context = Object.assign((key) => ({ default: ROUTES[key] }), {
  keys: () => Object.keys(ROUTES),
})

const sheets = () => screen.UNSAFE_queryAllByType(TrueSheet)
const nativeSideSays = (event) => act(async () => sheets()[0].props[event]({ nativeEvent: {} }))
const aMoment = () => act(() => new Promise((resolve) => setTimeout(resolve, 20)))

beforeEach(async () => {
  render(<ExpoRoot context={context} />)
  await aMoment()
})

test('double taps open one sheet, which acts once, and only when it has gone', async () => {
  const onChoose = jest.fn()
  const question = { options: [{ label: 'Train', onChoose, value: 'train' }], title: 'Mode' }
  for (let taps = 0; taps < 2; taps++) await act(async () => choiceSheet.open(question))
  await nativeSideSays('onWillPresent')

  for (let taps = 0; taps < 2; taps++) fireEvent.press(screen.getByText('Train'))
  await aMoment()
  expect([sheets().length, onChoose.mock.calls.length]).toEqual([1, 0])

  await nativeSideSays('onDidDismiss')
  await aMoment()
  expect([sheets().length, onChoose.mock.calls.length]).toEqual([0, 1])

  await act(async () => router.navigate('/choice'))
  await waitFor(() => expect(sheets()).toHaveLength(0))
})

test('a field takes the keyboard only once its sheet has landed', async () => {
  await act(async () => saveRouteSheet.open({ initial: '' }))
  const { instance, props } = screen.UNSAFE_getByType(TextInput)
  await nativeSideSays('onWillPresent')
  expect([props.autoFocus, instance.focus.mock.calls.length]).toEqual([undefined, 0])

  await nativeSideSays('onDidPresent')
  expect(instance.focus).toHaveBeenCalledTimes(1)
})
