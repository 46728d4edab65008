type DownloadLimits = { timeoutMs: number; maxBytes: number; signal?: AbortSignal }

/** The whole body of a 200 reply. Any other status, or a reply that is too slow or too large, throws. */
export const download = async (url: string, { timeoutMs, maxBytes, signal }: DownloadLimits) => {
  signal?.throwIfAborted()
  // Node 20's AbortSignal.any can lose a time-out to the garbage collector, and leaks on a long-lived signal.
  const controller = new AbortController()
  const abort = () => controller.abort()
  const timer = setTimeout(
    () => controller.abort(new Error(`${url} took over ${timeoutMs} ms`)),
    timeoutMs,
  )
  signal?.addEventListener('abort', abort)
  try {
    const response = await fetch(url, { signal: controller.signal })
    if (response.status !== 200 || !response.body)
      throw new Error(`${url} answered ${response.status}`)
    const body: AsyncIterable<Uint8Array> = response.body
    const chunks: Uint8Array[] = []
    let size = 0
    for await (const chunk of body) {
      size += chunk.length
      if (size > maxBytes) throw new Error(`${url} is larger than ${maxBytes} bytes`)
      chunks.push(chunk)
    }
    return Buffer.concat(chunks)
  } finally {
    clearTimeout(timer)
    signal?.removeEventListener('abort', abort)
    abort()
  }
}
