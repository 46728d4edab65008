import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import type { TextInputProps } from 'react-native'
import type { z } from 'zod'

import { failureText } from '@/api/failures'
import { Button } from '@/components/kit/Button'
import { Input } from '@/components/kit/Input'

interface Props extends TextInputProps {
  label: string
  hint?: string
  schema: z.ZodType<string>
  submitLabel: string
  onSubmit: (value: string) => Promise<unknown>
}

/** One field and its button. The field shows what its schema or the server has against it. */
export const FieldForm = ({
  defaultValue = '',
  onSubmit,
  schema,
  submitLabel,
  ...input
}: Props) => {
  const [text, setText] = useState(defaultValue)
  const [problem, setProblem] = useState<string | null>()
  const { isPending, mutate } = useMutation({
    mutationFn: onSubmit,
    onError: (error) => setProblem(failureText(error)),
  })

  const submit = () => {
    const { data, error } = schema.safeParse(text)
    setProblem(error?.issues[0]?.message)
    if (!error && !isPending) mutate(data)
  }

  return (
    <>
      <Input
        autoCorrect={false}
        enterKeyHint="go"
        error={problem}
        onChangeText={(typed) => {
          setText(typed)
          setProblem(null)
        }}
        onSubmitEditing={submit}
        value={text}
        {...input}
      />
      <Button
        busy={isPending}
        label={submitLabel}
        onPress={submit}
      />
    </>
  )
}
