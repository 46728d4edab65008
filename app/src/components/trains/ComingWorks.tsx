import type { LineStatus } from '@halfpast/contract/lineStatus'
import { MINUTE_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Heading } from '@/components/kit/Heading'
import { ListRow } from '@/components/kit/ListRow'
import { useNow } from '@/hooks/useNow'
import { openLine } from '@/navigation/trains'
import { comingWorks } from '@/utils/trains/closureText'

export const ComingWorks = ({ lines }: { lines: LineStatus[] }) => {
  const { t } = useTranslation('trains')
  const works = comingWorks(lines, useNow(MINUTE_MS))

  if (works.length === 0) return null
  return (
    <View className="pt-2">
      <Heading>{t('works')}</Heading>
      {works.map(({ lineId, lineNames, text }) => (
        <ListRow
          key={text}
          detail={text}
          icon="construction"
          onPress={() => openLine(lineId)}
          title={lineNames}
        />
      ))}
    </View>
  )
}
