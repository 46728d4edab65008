/** Runs of the task never overlap. Calls made during one share the next, which takes the last one's arguments. */
export const oneAtATime = <Args extends unknown[]>(task: (...args: Args) => Promise<void>) => {
  let latest = Promise.resolve()
  let isWaiting = false
  let nextArgs: Args

  const run = () => {
    isWaiting = false
    return task(...nextArgs)
  }

  return (...args: Args) => {
    nextArgs = args
    if (!isWaiting) latest = latest.then(run, run)
    isWaiting = true
    return latest
  }
}
