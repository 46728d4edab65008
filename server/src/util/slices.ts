import { setImmediate } from 'node:timers/promises'

const SLICE_MS = 3

/** Visits every item, and lets waiting requests in after each few milliseconds of work. */
export const forEachInSlices = async <Item>(items: Iterable<Item>, visit: (item: Item) => void) => {
  await setImmediate()
  let sliceEnd = performance.now() + SLICE_MS
  for (const item of items) {
    visit(item)
    if (performance.now() > sliceEnd) {
      await setImmediate()
      sliceEnd = performance.now() + SLICE_MS
    }
  }
}
