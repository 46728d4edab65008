import { useTranslation } from 'react-i18next'

import { NameForm } from '@/components/account/NameForm'
import { Sheet } from '@/components/kit/Sheet'
import { sheetRoute, type SheetProps } from '@/components/kit/sheetRoute'
import { displayNameSheet } from '@/navigation/groups'

const DisplayNameSheet = ({ close, name }: SheetProps<{ name: string }>) => {
  const { t } = useTranslation('groups')
  return (
    <Sheet title={t('account.rename')}>
      <NameForm
        defaultValue={name}
        onSaved={() => close()}
        submitLabel={t('account.save')}
      />
    </Sheet>
  )
}

export default sheetRoute(displayNameSheet, DisplayNameSheet)
