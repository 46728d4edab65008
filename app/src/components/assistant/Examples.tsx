import { useTranslation } from 'react-i18next'

import { Card } from '@/components/kit/Card'
import { ListRow } from '@/components/kit/ListRow'
import { MODE_ICONS } from '@/constants/modes'

const EXAMPLES = [
  { icon: 'footprints', key: 'market' },
  { icon: 'plane', key: 'airport' },
  { icon: MODE_ICONS.train, key: 'train' },
  { icon: 'ruler', key: 'distance' },
  { icon: 'clock', key: 'line' },
] as const

export const Examples = ({ onAsk }: { onAsk: (text: string) => void }) => {
  const { t } = useTranslation('assistant')
  return (
    <Card className="py-1">
      {EXAMPLES.map(({ icon, key }) => (
        <ListRow
          key={key}
          icon={icon}
          onPress={() => onAsk(t(`examples.${key}`))}
          title={t(`examples.${key}`)}
        />
      ))}
    </Card>
  )
}
