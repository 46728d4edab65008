import { Confirm } from '@/components/kit/Confirm'
import { Sheet } from '@/components/kit/Sheet'
import { sheetRoute, type SheetProps } from '@/components/kit/sheetRoute'
import { confirmSheet, type Confirmation } from '@/navigation/sheets'

const ConfirmSheet = (props: SheetProps<Confirmation>) => (
  <Sheet title={props.title}>
    <Confirm {...props} />
  </Sheet>
)

export default sheetRoute(confirmSheet, ConfirmSheet)
