import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { failureText } from '@/api/failures'
import { Button } from '@/components/kit/Button'
import { ErrorText } from '@/components/kit/ErrorText'
import type { SheetProps } from '@/components/kit/sheetRoute'
import { Text } from '@/components/kit/Text'
import type { Confirmation } from '@/navigation/sheets'

/** A warning and its two buttons. */
export const Confirm = ({
  body,
  close,
  confirmLabel,
  failedText,
  onDone,
  task,
}: SheetProps<Confirmation>) => {
  const { t } = useTranslation()
  const { error, isPending, isSuccess, mutate } = useMutation({
    mutationFn: async () => task?.(),
    onSuccess: () => close(onDone),
  })

  return (
    <>
      <Text tone="faint">{body}</Text>
      <ErrorText>{error && (failedText ?? failureText(error))}</ErrorText>
      <Button
        busy={isPending}
        disabled={isSuccess}
        label={confirmLabel}
        onPress={() => mutate()}
        variant="danger"
      />
      <Button
        label={t('cancel')}
        onPress={() => close()}
        variant="plain"
      />
    </>
  )
}
