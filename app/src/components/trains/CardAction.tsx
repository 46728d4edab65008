import type { ComponentProps } from 'react'

import { Button } from '@/components/kit/Button'
import { Divider } from '@/components/kit/Divider'

export const CardAction = (props: ComponentProps<typeof Button>) => (
  <>
    <Divider />
    <Button
      variant="plain"
      {...props}
    />
  </>
)
