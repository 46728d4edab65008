import { useMutation } from '@tanstack/react-query'
import type { ComponentProps } from 'react'

import { ConfirmSheet } from '@/components/kit/ConfirmSheet'
import { failureText } from '@/utils/groups/text'

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> {
  task: () => Promise<unknown>
}

/** Asks first, and stays open until the server has done it. */
export const ConfirmTask = ({ onClose, task, ...sheet }: Props) => {
  const { error, isPending, mutate, reset } = useMutation({ mutationFn: task, onSuccess: onClose })
  return (
    <ConfirmSheet
      busy={isPending}
      error={failureText(error)}
      onClose={() => {
        reset()
        onClose()
      }}
      onConfirm={() => mutate()}
      {...sheet}
    />
  )
}
