import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import type { IconName } from '@/components/kit/Icon'
import { ListRow } from '@/components/kit/ListRow'
import { Sheet } from '@/components/kit/Sheet'
import { Text } from '@/components/kit/Text'
import { failureText } from '@/utils/groups/text'

export interface SheetAction {
  icon: IconName
  label: string
  /** Asked before it runs. */
  question?: { title: string; body: string; confirmLabel: string }
  run: () => unknown
}

interface Props {
  open: boolean
  title: string
  actions: SheetAction[]
  onClose: () => void
}

/** A menu that turns into its chosen action's question, so that sheets never stack. */
export const ActionSheet = ({ actions, onClose, open, title }: Props) => {
  const { t } = useTranslation()
  const [chosen, setChosen] = useState<SheetAction | null>(null)
  const { error, isPending, mutate, reset } = useMutation({
    mutationFn: async (action: SheetAction) => action.run(),
  })
  const close = () => {
    setChosen(null)
    reset()
    onClose()
  }
  const run = (action: SheetAction) => mutate(action, { onSuccess: close })

  return (
    <Sheet
      onClose={close}
      open={open}
      title={chosen?.question?.title ?? title}
    >
      {error && (
        <Text
          role="alert"
          tone="bad"
        >
          {failureText(error)}
        </Text>
      )}
      {chosen?.question ? (
        <>
          <Text tone="faint">{chosen.question.body}</Text>
          <Button
            busy={isPending}
            label={chosen.question.confirmLabel}
            onPress={() => run(chosen)}
            variant="danger"
          />
        </>
      ) : (
        <View>
          {actions.map((action) => (
            <ListRow
              key={action.label}
              icon={action.icon}
              onPress={() => (action.question ? setChosen(action) : run(action))}
              title={action.label}
            />
          ))}
        </View>
      )}
      <Button
        label={t('cancel')}
        onPress={close}
        variant="plain"
      />
    </Sheet>
  )
}
