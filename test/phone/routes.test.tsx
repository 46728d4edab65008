import { fireEvent, render, screen } from '@testing-library/react-native'
import { getLastNotificationResponse } from 'expo-notifications'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { View } from 'react-native'

import { connectPhoneTo, go, PATIENT, see, tap } from './driver'

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }))

let server
let ReleaseApp

beforeAll(async () => {
  server = await connectPhoneTo('test/phone/serve.ts')
  ReleaseApp = require('@/ReleaseApp').ReleaseApp
})

afterAll(() => server.stop())

const textsIn = (node) => (typeof node === 'string' ? node : (node.children ?? []).flatMap(textsIn))

test('the splash screen is held from the start until the first screen', async () => {
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1)
  expect(hide).not.toHaveBeenCalled()

  let uncovered
  hide.mockImplementationOnce(() => {
    uncovered = textsIn(screen.toJSON())
  })
  render(<View />).rerender(
    <View>
      <ReleaseApp />
    </View>,
  )
  await see('Place, stop or route')
  expect(hide).toHaveBeenCalledTimes(1)
  expect(uncovered).toContain('Place, stop or route')
})

test('a reminder that starts the app opens its screen, with the map behind it', async () => {
  const content = { data: { fireAt: 0, path: '/stop/6665' } }
  getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content } } })

  render(<ReleaseApp />)
  await see('Set alert')
  await tap('Back')
  await see('Place, stop or route')
})

test('the release root renders every route', async () => {
  render(<ReleaseApp />)
  await see('Place, stop or route')
  await go('/stop/6665')
  await see('Set alert')
  await tap(/leaves \d\d:\d\d/)
  await see(/Arrives at|cancelled/i)

  await go('/alert?stopId=6665')
  await see(/Gawler/)
  await go('/trains')
  await see('All lines')
  await go('/line/gawler')
  await see('Salisbury')
  await go('/route/GAWC')
  await see(/trains? running/)
  await go('/stations')
  await see('Your stations')
  await go('/saved')
  await see('Save a trip from any itinerary.')
  await go('/settings')
  await see('Data credits')
  await go('/assistant')
  await see('Assistant')
  await go('/groups?routeId=GAWC')
  await tap(/Create group for route/)
  await screen.findByLabelText('Your update', undefined, PATIENT)
  await tap('Group options')
  await tap('Members and rules')
  await see('Group rules')
  await go('/nowhere')
  await see('That link leads nowhere')

  await go('/plan')
  await tap(/Where to/)
  fireEvent.changeText(await screen.findByLabelText('Search places'), 'Elizabeth City Centre')
  await tap(/Elizabeth City Centre/)
  await tap(/Leave \d\d:\d\d, arrive/)
  await tap('Start guidance')
  await see(/to go$/)
})
