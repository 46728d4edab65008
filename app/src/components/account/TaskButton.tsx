import { useMutation } from '@tanstack/react-query'
import type { ComponentProps } from 'react'

import { failureText } from '@/api/failures'
import { Button } from '@/components/kit/Button'
import { Text } from '@/components/kit/Text'

interface Props<Result> extends ComponentProps<typeof Button> {
  task: () => Promise<Result>
  doneText?: (result: Result) => string | null
}

/** A button that waits for the server, and says below itself how that went. */
export const TaskButton = <Result,>({ doneText, task, ...button }: Props<Result>) => {
  const { data, error, isPending, isSuccess, mutate } = useMutation({ mutationFn: task })
  const outcome = isSuccess ? doneText?.(data) : failureText(error)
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
