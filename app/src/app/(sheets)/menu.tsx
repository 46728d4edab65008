import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { failureText } from '@/api/failures'
import { Button } from '@/components/kit/Button'
import { Confirm } from '@/components/kit/Confirm'
import { ErrorText } from '@/components/kit/ErrorText'
import { ListRow } from '@/components/kit/ListRow'
import { Sheet } from '@/components/kit/Sheet'
import { sheetRoute, type SheetProps } from '@/components/kit/sheetRoute'
import {
  menuSheet,
  type Confirmation,
  type MenuQuestion,
  type SheetTask,
} from '@/navigation/sheets'

/** A menu that turns into its chosen action's question, so that sheets never stack. */
const MenuSheet = ({ actions, close, title }: SheetProps<MenuQuestion>) => {
  const { t } = useTranslation()
  const [asking, setAsking] = useState<Confirmation>()
  const { error, mutate } = useMutation({
    mutationFn: async ({ task }: SheetTask) => task?.(),
    onSuccess: (_, { onDone }) => close(onDone),
  })

  return (
    <Sheet title={asking?.title ?? title}>
      {asking ? (
        <Confirm
          {...asking}
          close={close}
        />
      ) : (
        <>
          <ErrorText>{failureText(error)}</ErrorText>
          <View>
            {actions.map(({ icon, label, question, ...work }) => (
              <ListRow
                key={label}
                icon={icon}
                onPress={() => (question ? setAsking({ ...question, ...work }) : mutate(work))}
                title={label}
              />
            ))}
          </View>
          <Button
            label={t('cancel')}
            onPress={() => close()}
            variant="plain"
          />
        </>
      )}
    </Sheet>
  )
}

export default sheetRoute(menuSheet, MenuSheet)
