import { useTranslation } from 'react-i18next'

import { Button } from '@/components/kit/Button'
import { Card } from '@/components/kit/Card'
import { Text } from '@/components/kit/Text'
import { NearestStation } from '@/components/trains/NearestStation'
import { useNearestStation } from '@/hooks/trains/useNearestStation'
import { openPairEditor } from '@/navigation/trains'

/** Stands in for the rider's pairs until there is one. */
export const FirstPair = () => {
  const { t } = useTranslation('trains')
  const nearest = useNearestStation()

  return (
    <>
      {nearest ? (
        <NearestStation {...nearest} />
      ) : (
        <Card className="gap-1">
          <Text weight="semibold">{t('nearest.invite')}</Text>
          <Text
            size="detail"
            tone="faint"
          >
            {t('nearest.inviteHint')}
          </Text>
        </Card>
      )}
      <Button
        icon="arrow-right-left"
        label={t('nearest.choose')}
        onPress={() => openPairEditor()}
        variant="soft"
      />
    </>
  )
}
