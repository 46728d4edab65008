import Mapbox, { MapView, ShapeSource } from '@rnmapbox/maps'
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'

import { MapboxView } from '@/platform/phone/MapboxView'
import { startPhone } from '@/platform/phone/startPhone'
import { pointFeature } from '@/utils/map/features'
import { ringSource } from '@/utils/map/sources'
import { vehicleSource } from '@/utils/map/vehicleSource'

const HERE = { lat: -34.9205, lon: 138.631 }
const draw = (props) =>
  render(
    <MapboxView
      camera={{ center: HERE, zoom: 15 }}
      dark={false}
      sources={[]}
      {...props}
    />,
  )

test('telemetry is switched off once, with the first map', async () => {
  startPhone()
  await new Promise((done) => setTimeout(done))
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled()
  draw()
  draw()
  expect(Mapbox.setTelemetryEnabled.mock.calls).toEqual([[false]])
})

test('a tap reaches 44 points, and a nearer stop wins over a vehicle above it', async () => {
  const onPress = jest.fn()
  const drawn = {
    stops: [pointFeature({ ...HERE, lat: -34.92052 }, { id: 'stop' })],
    'vehicle-pointers': [pointFeature({ ...HERE, lat: -34.9206 }, { id: 'bus' })],
  }
  const query = jest
    .spyOn(MapView.prototype, 'queryRenderedFeaturesInRect')
    .mockImplementation(async (_box, _filter, ids) => ({
      features: ids.flatMap((id) => drawn[id] ?? []),
    }))
  draw({
    sources: [ringSource('stops', [], false), vehicleSource([], 0)].map((source) => ({
      ...source,
      onPress,
    })),
  })

  screen
    .UNSAFE_getByType(MapView)
    .props.onPress(pointFeature(HERE, { screenPointX: 100, screenPointY: 300 }))

  await waitFor(() => expect(onPress.mock.calls).toEqual([[{ id: 'stop' }]]))
  expect(query).toHaveBeenCalledWith([278, 78, 322, 122], [], ['stops'])
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 800, width: 400 } } })
  // A source with a listener of its own would take the tap from the map.
  expect(screen.UNSAFE_getAllByType(ShapeSource).filter(({ props }) => props.onPress)).toEqual([])
})

test('a map at rest reports its centre and its longer side', () => {
  const onSettle = jest.fn()
  draw({ onSettle })
  screen.UNSAFE_getByType(MapView).props.onMapIdle({
    properties: { bounds: { ne: [139, -34], sw: [138, -36] }, center: [138.5, -35] },
  })
  expect(onSettle).toHaveBeenCalledWith({ lat: -35, lon: 138.5 }, 2)
})
