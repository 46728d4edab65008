/** The list that a map keeps under a key, which starts empty. */
export const listIn = <Key, Item>(lists: Map<Key, Item[]>, key: Key): Item[] => {
  let list = lists.get(key)
  if (!list) lists.set(key, (list = []))
  return list
}
