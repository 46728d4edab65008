type PollOptions = {
  /** `signal` aborts when polling stops. */
  task: (signal: AbortSignal) => Promise<void>
  onError: (error: unknown) => void
  intervalMs: number
  /** The wait after one failure. It doubles with each further one, up to `maxRetryMs`. */
  retryMs?: number
  maxRetryMs?: number
}

type Poller = {
  /** Runs the task, after any run in hand, and from then on keeps running it. It never rejects. */
  poll: () => Promise<void>
  stop: () => Promise<void>
}

export const createPoller = ({
  task,
  onError,
  intervalMs,
  retryMs = intervalMs,
  maxRetryMs = 4 * intervalMs,
}: PollOptions): Poller => {
  const controller = new AbortController()
  const { signal } = controller
  let latest = Promise.resolve()
  let timer: NodeJS.Timeout | undefined
  let failures = 0

  const attempt = async () => {
    clearTimeout(timer)
    try {
      signal.throwIfAborted()
      await task(signal)
      failures = 0
    } catch (error) {
      failures++
      if (!signal.aborted) onError(error)
    }
    const waitMs = failures === 0 ? intervalMs : Math.min(maxRetryMs, retryMs * 2 ** (failures - 1))
    if (!signal.aborted) timer = setTimeout(() => void poll(), waitMs).unref()
  }

  const poll = () => (latest = latest.then(attempt))

  return {
    poll,
    stop: () => {
      controller.abort()
      clearTimeout(timer)
      return latest
    },
  }
}
