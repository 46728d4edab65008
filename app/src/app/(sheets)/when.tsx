import { useTranslation } from 'react-i18next'

import { Sheet } from '@/components/kit/Sheet'
import { sheetRoute, type SheetProps } from '@/components/kit/sheetRoute'
import { WhenForm } from '@/components/plan/WhenForm'
import { whenSheet, type WhenQuestion } from '@/navigation/plan'

const WhenSheet = ({ close, forBoard, initial, onChoose }: SheetProps<WhenQuestion>) => {
  const { t } = useTranslation('plan')
  return (
    <Sheet title={t('when.title')}>
      <WhenForm
        forBoard={forBoard}
        initial={initial}
        onDone={(when) => {
          // At once, or the screen below would plan for the old time as it comes back.
          onChoose(when)
          close()
        }}
      />
    </Sheet>
  )
}

export default sheetRoute(whenSheet, WhenSheet)
