import { Segmented } from '@/components/kit/Segmented'
import { Sheet } from '@/components/kit/Sheet'
import { sheetRoute, type SheetProps } from '@/components/kit/sheetRoute'
import { choiceSheet, type ChoiceQuestion } from '@/navigation/sheets'

const ChoiceSheet = ({ close, options, title, value }: SheetProps<ChoiceQuestion>) => (
  <Sheet title={title}>
    <Segmented
      label={title}
      onChange={(chosen) => close(options.find((option) => option.value === chosen)?.onChoose)}
      options={options}
      value={value}
    />
  </Sheet>
)

export default sheetRoute(choiceSheet, ChoiceSheet)
