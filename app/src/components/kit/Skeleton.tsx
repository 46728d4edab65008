import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

export const Skeleton = ({ height = 56, rows = 4 }: { height?: number; rows?: number }) => {
  const { t } = useTranslation()
  return (
    <View
      accessible
      aria-label={t('loading')}
      className="gap-2"
      role="progressbar"
    >
      {Array.from({ length: rows }, (_, row) => (
        <View
          key={row}
          className="bg-ink rounded-xl"
          style={{ height, opacity: 0.07 - (0.04 * row) / rows }}
        />
      ))}
    </View>
  )
}
