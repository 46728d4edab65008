import { t } from 'i18next'

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
export const listText = (items: string[], joiner: 'and' | 'or' = 'and') =>
  items.length < 2
    ? items.join()
    : t(`trains:list.${joiner}`, {
        last: items.slice(-1).join(),
        others: items.slice(0, -1).join(', '),
      })
