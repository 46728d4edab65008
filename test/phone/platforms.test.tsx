import { render, renderHook, screen } from '@testing-library/react-native'
import { useFonts } from 'expo-font'
import { canUseBiometricAuthentication } from 'expo-secure-store'
import { speak } from 'expo-speech'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { Platform } from 'react-native'

import { useVoice } from '@/hooks/guidance/useVoice'
import { useAppFonts } from '@/hooks/shell/useAppFonts'
import { phonePasskeys } from '@/platform/phone/passkeys'
import { PhoneTimePicker } from '@/platform/phone/PhoneTimePicker'

import { DevelopmentApp } from '../../dev/phone/DevelopmentApp'
import { tap } from './driver'

const mockOpenPicker = jest.fn()
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  DateTimePickerAndroid: { open: (options) => mockOpenPicker(options) },
  default: 'DateTimePicker',
}))
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn() }))
jest.mock('expo-secure-store', () => ({ canUseBiometricAuthentication: jest.fn() }))
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }))
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }))

const isIos = Platform.OS === 'ios'

test.each([
  ['loaded', [true, null]],
  ['failed', [false, new Error('No font')]],
])('the splash screen is held from the start until the fonts have %s', (_, outcome) => {
  hide.mockClear()
  useFonts.mockReturnValue([false, null])
  const { rerender } = renderHook(useAppFonts)
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1)
  expect(hide).not.toHaveBeenCalled()

  useFonts.mockReturnValue(outcome)
  rerender()
  expect(hide).toHaveBeenCalledTimes(1)
})

test.each([
  ['en-AU', undefined],
  ['zh-Hans-CN', 'en'],
])('a phone set to %s is given a speech language that it can read', (locale, onAndroid) => {
  const options = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
  options.mockReturnValue({ locale })
  renderHook(() => useVoice([{ id: 'turn', text: locale }]))
  options.mockRestore()

  expect(speak).toHaveBeenLastCalledWith(locale, {
    language: isIos ? 'en-AU' : onAndroid,
    useApplicationAudioSession: false,
  })
})

test('the time picker shows 24 hours', async () => {
  render(
    <PhoneTimePicker
      label="From"
      value="18:30"
    />,
  )

  if (isIos) expect(screen.getByLabelText('From').props.locale).toBe('en_GB')
  else {
    await tap('From, 18:30')
    expect(mockOpenPicker).toHaveBeenCalledWith(expect.objectContaining({ is24Hour: true }))
  }
})

test('passkeys are not offered on an iPhone without biometrics, or in a development build', () => {
  canUseBiometricAuthentication.mockReturnValue(false)
  expect(phonePasskeys.isSupported()).toBe(!isIos)

  canUseBiometricAuthentication.mockReturnValue(true)
  expect(phonePasskeys.isSupported()).toBe(true)
  expect(DevelopmentApp().props.platform.passkeys.isSupported()).toBe(false)
})
