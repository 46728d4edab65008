type Job = { start: () => void; refuse: (reason: unknown) => void }
type Sender = { waiting: Job[]; running: number; lastTurn: number }

type Options = {
  /** How many jobs run at once. */
  slots: number
  /** How many more may wait. */
  room: number
  /** What a job that finds no room is refused with. */
  busy: () => Error
}

/**
 * Shares some slots among senders. A free slot goes to the sender with the fewest jobs running, and
 * a full queue refuses the newest job of the sender with the most waiting, so one sender who floods
 * it delays another by at most the rest of one job.
 */
export const createFairQueue = ({ slots, room, busy }: Options) => {
  const senders = new Map<string, Sender>()
  let turn = 0

  const waitingSenders = () => [...senders.values()].filter(({ waiting }) => waiting.length > 0)
  const sumOf = (count: (sender: Sender) => number) =>
    [...senders.values()].reduce((sum, sender) => sum + count(sender), 0)

  const advance = () => {
    const [next] = waitingSenders().toSorted(
      (a, b) => a.running - b.running || a.lastTurn - b.lastTurn,
    )
    if (next && sumOf(({ running }) => running) < slots) next.waiting.shift()!.start()

    if (sumOf(({ waiting }) => waiting.length) > room) {
      const greediest = waitingSenders()
        .toSorted((a, b) => a.waiting.length - b.waiting.length)
        .at(-1)!
      greediest.waiting.pop()!.refuse(busy())
    }
    for (const [name, { waiting, running }] of senders)
      if (waiting.length + running === 0) senders.delete(name)
  }

  /** A job whose signal is aborted while it waits is dropped. One that has started runs to its end. */
  return <Result>(name: string, signal: AbortSignal, work: () => Promise<Result>) =>
    new Promise<Result>((resolve, refuse) => {
      signal.throwIfAborted()
      const sender = senders.get(name) ?? { waiting: [], running: 0, lastTurn: 0 }
      senders.set(name, sender)

      const start = () => {
        sender.running++
        sender.lastTurn = ++turn
        resolve(
          work().finally(() => {
            sender.running--
            advance()
          }),
        )
      }
      sender.waiting.push({ start, refuse })
      signal.addEventListener('abort', () => {
        sender.waiting = sender.waiting.filter((job) => job.start !== start)
        refuse(signal.reason)
      })
      advance()
    })
}
