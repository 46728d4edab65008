import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { failureText } from '@/api/failures'
import { Banner } from '@/components/kit/Banner'
import { ErrorText } from '@/components/kit/ErrorText'

/** Tells the rider what a moderator did, until the server knows that they have read it. */
export const Notice = ({ dismiss, text }: { dismiss: () => Promise<unknown>; text: string }) => {
  const { t } = useTranslation('groups')
  const { error, mutate } = useMutation({ mutationFn: dismiss })
  return (
    <>
      <Banner
        action={{ label: t('dismiss'), onPress: () => mutate() }}
        icon="shield"
        text={text}
        tone="accent"
      />
      <ErrorText>{failureText(error)}</ErrorText>
    </>
  )
}
