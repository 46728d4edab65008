import { useTranslation } from 'react-i18next'

import { sheetRoute, type SheetProps } from '@/components/kit/sheetRoute'
import { LabelSheet } from '@/components/saved/LabelSheet'
import { saveRouteSheet, type LabelQuestion } from '@/navigation/saved'

const SaveRouteSheet = (props: SheetProps<LabelQuestion>) => {
  const { t } = useTranslation('saved')
  return (
    <LabelSheet
      {...props}
      title={t('routes.saveRoute')}
    />
  )
}

export default sheetRoute(saveRouteSheet, SaveRouteSheet)
