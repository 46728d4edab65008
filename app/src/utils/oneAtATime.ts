/** Runs of the task never overlap, and calls made during one share the next. */
export const oneAtATime = <Args extends unknown[]>(task: (...args: Args) => Promise<void>) => {
  let latest = Promise.resolve()
  let isWaiting = false

  return (...args: Args) => {
    if (isWaiting) return latest
    isWaiting = true
    const run = () => {
      isWaiting = false
      return task(...args)
    }
    latest = latest.then(run, run)
    return latest
  }
}
