import type { DeparturesReply } from '@halfpast/contract/live'
import { MINUTE_MS } from '@halfpast/contract/time'

import { Banner } from '@/components/kit/Banner'
import { useNow } from '@/hooks/useNow'
import { boardClosureText } from '@/utils/trains/closureText'

export const Closure = ({ board }: { board: DeparturesReply }) => {
  const text = boardClosureText(board, useNow(MINUTE_MS))
  return text ? (
    <Banner
      icon="bus-front"
      text={text}
      tone="warn"
    />
  ) : null
}
