import { useMutation } from '@tanstack/react-query'
import type { ComponentProps } from 'react'

import { failureText } from '@/api/failures'
import { Button } from '@/components/kit/Button'
import { Text } from '@/components/kit/Text'

interface Props extends ComponentProps<typeof Button> {
  task: () => Promise<unknown>
  doneText?: string
}

/** A button that waits for the server, and says below itself how that went. */
export const TaskButton = ({ doneText, task, ...button }: Props) => {
  const { error, isPending, isSuccess, mutate } = useMutation({ mutationFn: task })
  const outcome = isSuccess ? doneText : failureText(error)
  return (
    <>
      <Button
        busy={isPending}
        onPress={() => mutate()}
        {...button}
      />
      {outcome ? (
        <Text
          className="text-center"
          role="alert"
          size="detail"
          tone={error ? 'bad' : 'faint'}
        >
          {outcome}
        </Text>
      ) : null}
    </>
  )
}
