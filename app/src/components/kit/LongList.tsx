import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native'
import type { Ref } from 'react'

/**
 * A list that fills its parent, and draws only the rows near the view. Its first rows are drawn with
 * it. Left until it has been measured, they would all be drawn in one task.
 */
export const LongList = <Item,>(props: LegendListProps<Item> & { ref?: Ref<LegendListRef> }) => (
  <LegendList
    showImmediately
    style={{ flex: 1 }}
    {...props}
  />
)
