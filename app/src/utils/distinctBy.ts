/** The first item with each key. */
export const distinctBy = <Item>(items: readonly Item[], keyOf: (item: Item) => unknown) => {
  const seen = new Set()
  return items.filter((item) => seen.size < seen.add(keyOf(item)).size)
}
