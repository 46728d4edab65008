import { render, renderHook, screen } from '@testing-library/react-native'
import { canUseBiometricAuthentication } from 'expo-secure-store'
import { speak } from 'expo-speech'
import { Platform } from 'react-native'

import { useVoice } from '@/hooks/guidance/useVoice'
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
jest.mock('expo-secure-store', () => ({ canUseBiometricAuthentication: jest.fn() }))
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }))

const isIos = Platform.OS === 'ios'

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
