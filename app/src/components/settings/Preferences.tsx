import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/kit/ListRow'
import { Segmented } from '@/components/kit/Segmented'
import { Switch } from '@/components/kit/Switch'
import { Text } from '@/components/kit/Text'
import { setUnits, setVoice, usePreferences } from '@/stores/preferences'
import { unitsSchema } from '@/utils/distanceText'

export const Preferences = () => {
  const { t } = useTranslation('settings')
  const { units, voice } = usePreferences()

  return (
    <>
      <ListRow
        detail={t('voiceHint')}
        title={t('voice')}
        trailing={
          <Switch
            label={t('voice')}
            onChange={setVoice}
            value={voice}
          />
        }
      />
      <Text weight="medium">{t('units')}</Text>
      <Segmented
        label={t('units')}
        onChange={setUnits}
        options={unitsSchema.options.map((value) => ({
          value,
          label: t(value),
          detail: t(`${value}Hint`),
        }))}
        value={units}
      />
    </>
  )
}
