import { notifyManager } from '@tanstack/react-query'
import { expect, test, vi } from 'vitest'

import './queryClient'

test('replies that come together are all told before anything is drawn', async () => {
  const steps = []
  for (const name of ['card', 'vehicles'])
    notifyManager.schedule(() => {
      steps.push(name)
      queueMicrotask(() => steps.push('draw'))
    })

  await vi.waitFor(() => expect(steps).toEqual(['card', 'vehicles', 'draw', 'draw']))
})
