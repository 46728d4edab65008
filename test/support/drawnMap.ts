/** Reads and taps the preview's map, whose container holds its MapLibre instance. */
export const drawnMap = ({ page }) => {
  const container = page.locator('.maplibregl-map').filter({ visible: true })

  return {
    features: (source) =>
      container.evaluate(
        async ({ map }, id) => (await map.getSource(id)?.getData())?.features ?? [],
        source,
      ),
    camera: () =>
      container.evaluate(({ map }) => ({
        ...map.getCenter(),
        heading: map.getBearing(),
        pitch: map.getPitch(),
      })),
    style: () => container.evaluate(({ map }) => map.getStyle()),
    tapFirst: async (layer) => {
      const spot = await page.waitForFunction(
        ([{ map }, id]) => {
          const [feature] =
            map.getLayer(id) && !map.isMoving() ? map.queryRenderedFeatures({ layers: [id] }) : []
          return feature && map.project(feature.geometry.coordinates)
        },
        [await container.elementHandle(), layer],
      )
      const { x, y } = await spot.jsonValue()
      await container.click({ position: { x, y } })
    },
  }
}
