import type { LineStatus } from '@halfpast/contract/lineStatus'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Heading } from '@/components/kit/Heading'
import { ComingWorks } from '@/components/trains/ComingWorks'
import { LineRow } from '@/components/trains/LineRow'

export const AllLines = ({ lines }: { lines: LineStatus[] }) => {
  const { t } = useTranslation('trains')
  return (
    <>
      <View className="pt-1">
        <View className="pb-2">
          <Heading>{t('allLines')}</Heading>
        </View>
        {lines.map((line) => (
          <LineRow
            key={line.id}
            line={line}
          />
        ))}
      </View>
      <ComingWorks lines={lines} />
    </>
  )
}
